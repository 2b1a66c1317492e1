import { accountEndpoints } from '@onhand/core/contract/account';
import { defineRoute } from '../../http/route';
import type { Feature } from '../../lib/feature';
import { clearSessionCookie } from '../auth/credentials';
import { deleteAccount, exportAccount } from './user-data';

/** Takes the other features, because export and deletion cover the data of each. */
export function createAccountFeature(features: Feature[]): Feature {
  return {
    routes: [
      defineRoute(accountEndpoints.getUser, ({ session }) => Promise.resolve(session.user)),

      defineRoute(accountEndpoints.updateSettings, async ({ services, session, body }) => {
        const { user } = session;
        if (Object.keys(body).length > 0) {
          await services.db.updateTable('users').set(body).where('id', '=', user.id).execute();
        }
        return { ...user, ...body };
      }),

      defineRoute(accountEndpoints.exportAccount, ({ services, session }) =>
        exportAccount(services, features, session.user),
      ),

      defineRoute(accountEndpoints.deleteAccount, async ({ services, session, reply }) => {
        await deleteAccount(services, features, session.user);
        clearSessionCookie(services.config, reply);
      }),
    ],
  };
}
