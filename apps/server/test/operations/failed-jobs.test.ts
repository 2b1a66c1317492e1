import { addMilliseconds, DAY_MS } from '@onhand/core/durations';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { countJobsByState, enqueueJob, unlockAbandonedJobsJob } from '../../src/lib/jobs';
import { runScheduledJob } from '../support/jobs';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

test.each([
  { ageDays: 6, expectedCount: 1 },
  { ageDays: 7, expectedCount: 0 },
])('$expectedCount failed job remains after $ageDays days', async ({ ageDays, expectedCount }) => {
  const runAt = addMilliseconds(server.clock.now(), -ageDays * DAY_MS);
  await enqueueJob(server.db, unlockAbandonedJobsJob, {}, { runAt });
  await sql`
    select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))
  `.execute(server.db);

  await runScheduledJob(server, 'delete_failed_jobs');
  expect(await countJobsByState(server.db)).toMatchObject({ failed: expectedCount });
});
