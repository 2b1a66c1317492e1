import { addMilliseconds, DAY_MS } from '@onhand/core/durations';
import { sql } from 'kysely';
import type { Job } from '../../lib/jobs';

const FAILED_JOB_RETENTION_MS = 7 * DAY_MS;

/** The queue never deletes a failed job, whose payload or SMTP error can hold an address. */
export const deleteFailedJobsJob: Job = {
  name: 'delete_failed_jobs',
  schedule: '15 3 * * *',
  async run({ db, clock }) {
    const cutoff = addMilliseconds(clock.now(), -FAILED_JOB_RETENTION_MS);
    await sql`
      select from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs where attempts >= max_attempts and run_at <= ${cutoff}
      ))`.execute(db);
  },
};
