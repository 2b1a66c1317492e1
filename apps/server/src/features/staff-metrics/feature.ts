import type { Feature } from '../../lib/feature';
import { refreshDailyMetrics } from './daily-metrics';
import { getPastDate, OVERVIEW_DAY_COUNT } from './dates';

export const staffMetricsFeature: Feature = {
  jobs: [
    { name: 'refresh_daily_metrics', schedule: '55 * * * *', run: refreshDailyMetrics },
    {
      name: 'delete_expired_empty_searches',
      schedule: '55 3 * * *',
      async run({ db, clock }) {
        const cutoffDate = getPastDate(clock.now(), OVERVIEW_DAY_COUNT);
        await db.deleteFrom('empty_searches').where('date', '<=', cutoffDate).execute();
      },
    },
  ],
};
