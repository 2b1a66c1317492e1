import type { Feature } from '../../lib/feature';

export const rateLimitsFeature: Feature = {
  jobs: [
    {
      name: 'delete_expired_rate_limit_events',
      schedule: '5 * * * *',
      async run({ db, clock }) {
        await db.deleteFrom('rate_limit_events').where('expires_at', '<=', clock.now()).execute();
      },
    },
  ],
};
