import type { Feature } from '../../lib/feature';
import { hashEmail } from '../../lib/keyed-hash';
import { isAnyUserSuspended } from '../auth/suspensions';
import { sendSuspensionMailJob, suspendDeletedAccount } from './suspensions';

export const moderationFeature: Feature = {
  jobs: [
    sendSuspensionMailJob,
    {
      name: 'delete_expired_suspensions',
      schedule: '50 3 * * *',
      async run({ db, clock }) {
        await db.deleteFrom('suspensions').where('expires_at', '<=', clock.now()).execute();
      },
    },
  ],

  async eraseUserData(context, user) {
    if (await isAnyUserSuspended(context.db, [user.id])) {
      // Replaced instead of updated, because its hash is outdated if SESSION_SECRET has changed.
      await context.db.deleteFrom('suspensions').where('user_id', '=', user.id).execute();
      await suspendDeletedAccount(context, hashEmail(context.config, user.email));
    }
  },
};
