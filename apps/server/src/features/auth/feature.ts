import type { Feature } from '../../lib/feature';
import { hashEmail } from '../../lib/keyed-hash';
import { authRoutes } from './routes';
import { deleteExpiredSessions } from './sessions';

export const authFeature: Feature = {
  routes: authRoutes,

  jobs: [
    {
      name: 'delete_expired_credentials',
      schedule: '10 * * * *',
      async run({ db, clock }) {
        const now = clock.now();
        await db.deleteFrom('sign_in_codes').where('expires_at', '<=', now).execute();
        await deleteExpiredSessions(db, now);
      },
    },
  ],

  async exportUserData({ db }, user) {
    const sessions = await db
      .selectFrom('sessions')
      .select(['client_name', 'system_name', 'created_at', 'last_used_at'])
      .where('user_id', '=', user.id)
      .execute();
    return { sessions };
  },

  async eraseUserData({ db, config }, user) {
    const emailHash = hashEmail(config, user.email);
    await db.deleteFrom('sign_in_codes').where('email_hash', '=', emailHash).execute();
  },
};
