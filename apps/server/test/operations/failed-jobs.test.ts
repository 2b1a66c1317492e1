import { addMilliseconds, DAY_MS } from '@onhand/core/durations';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { deleteFailedJobsJob } from '../../src/features/retention/failed-jobs';
import { enqueueJob, unlockAbandonedJobsJob } from '../../src/lib/jobs';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

async function enqueueOldJob(ageDays: number) {
  const runAt = addMilliseconds(server.clock.now(), -ageDays * DAY_MS);
  await enqueueJob(server.db, unlockAbandonedJobsJob, {}, { runAt });
}

async function countJobs() {
  const { rows } = await sql`select from graphile_worker.jobs`.execute(server.db);
  return rows.length;
}

test.each([
  { ageDays: 6, expectedCount: 1 },
  { ageDays: 7, expectedCount: 0 },
])('$expectedCount failed job remains after $ageDays days', async ({ ageDays, expectedCount }) => {
  await enqueueOldJob(ageDays);
  await sql`
    select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))
  `.execute(server.db);

  await deleteFailedJobsJob.run(server.services, {});
  expect(await countJobs()).toBe(expectedCount);
});

test('an old job with attempts left is kept', async () => {
  await enqueueOldJob(8);
  await deleteFailedJobsJob.run(server.services, {});
  expect(await countJobs()).toBe(1);
});
