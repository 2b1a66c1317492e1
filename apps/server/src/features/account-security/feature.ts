import { securityEndpoints } from '@onhand/core/contract/security';
import { getClientLocale, getClientNetwork } from '../../http/client';
import { defineRoute } from '../../http/route';
import { toSinglePage } from '../../lib/cursor';
import type { Feature } from '../../lib/feature';
import { getBearerToken, getCookieToken } from '../auth/credentials';
import { isSessionRevoked } from '../auth/sessions';
import { changeEmail, requestEmailChange } from './change-email';
import { listDeviceSessions, revokeOtherSessions, revokeSession } from './device-sessions';
import { sendEmailChangeNoticeJob } from './email-change-notice';

export const accountSecurityFeature: Feature = {
  routes: [
    defineRoute(securityEndpoints.listSessions, async ({ services, session }) =>
      toSinglePage(await listDeviceSessions(services, session)),
    ),

    defineRoute(securityEndpoints.revokeSession, ({ services, session, params }) =>
      revokeSession(services.db, session.user.id, params.id),
    ),

    defineRoute(securityEndpoints.revokeOtherSessions, ({ services, session }) =>
      revokeOtherSessions(services.db, session),
    ),

    defineRoute(securityEndpoints.getRevocation, async ({ services, request }) => {
      const token = getBearerToken(request) ?? getCookieToken(request);
      return { is_revoked: token !== undefined && (await isSessionRevoked(services, token)) };
    }),

    defineRoute(securityEndpoints.requestEmailChange, ({ services, session, body, request }) =>
      requestEmailChange(services, session.user, {
        email: body.email,
        network: getClientNetwork(request),
        locale: getClientLocale(request),
      }),
    ),

    defineRoute(securityEndpoints.changeEmail, ({ services, session, body, request }) =>
      changeEmail(services, session.user, { ...body, network: getClientNetwork(request) }),
    ),
  ],

  jobs: [
    sendEmailChangeNoticeJob,
    {
      name: 'delete_expired_email_links',
      schedule: '25 3 * * *',
      async run({ db, clock }) {
        await db.deleteFrom('linked_emails').where('expires_at', '<=', clock.now()).execute();
      },
    },
  ],
};
