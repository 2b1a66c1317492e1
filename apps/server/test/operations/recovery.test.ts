import { MINUTE_MS } from '@onhand/core/durations';
import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { checkDerivedTables } from '../../src/cli/derived-tables';
import {
  countJobsByState,
  createRunnerOptions,
  enqueueJob,
  startJobRunner,
  unlockAbandonedJobsJob,
} from '../../src/lib/jobs';
import { createVisibleSeeker } from '../support/accounts';
import { runAdminCommand } from '../support/admin-command';
import { startFaultProxy } from '../support/fault-proxy';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const NO_MISMATCHES = { candidateIds: [], countRowCount: 0 };

const server = await setUpTestServer({ hasOwnDatabase: true });

function runCheck({ shouldRebuild = false } = {}) {
  return checkDerivedTables(server.db, { now: server.clock.now(), shouldRebuild });
}

describe.each([
  'update candidates set xp = 999',
  'delete from xp_events',
  'delete from stack_entries',
  `update stack_entries set card_json = '{}'`,
  'update candidates set is_available = false',
  'update stack_counts set entry_count = 7',
])('after "%s"', (statement) => {
  async function corruptTables() {
    await createVisibleSeeker(server);
    await sql.raw(statement).execute(server.db);
  }

  test('repeated checks find a mismatch', async () => {
    await corruptTables();
    await runCheck();
    expect(await runCheck()).not.toEqual(NO_MISMATCHES);
  });

  test('a rebuild leaves no mismatch', async () => {
    await corruptTables();
    await runCheck({ shouldRebuild: true });
    expect(await runCheck()).toEqual(NO_MISMATCHES);
  });
});

test('the derived-tables command fails and names the CV that differs', async () => {
  const seeker = await createVisibleSeeker(server);
  await server.db.deleteFrom('xp_events').execute();
  await expect(runAdminCommand(server, 'derived-tables')).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining(seeker.id),
  });
});

describe('abandoned jobs', () => {
  /** Counts the jobs by state, from inside a job whose lock is `lockedMinutes` old. */
  async function countJobsAfterUnlock(lockedMinutes: number, beforeUnlock?: () => Promise<void>) {
    let counts;
    const job = {
      name: 'unfinished',
      async run() {
        await sql`
          update graphile_worker._private_jobs
          set locked_at = locked_at - make_interval(mins => ${lockedMinutes})`.execute(server.db);
        await beforeUnlock?.();
        await unlockAbandonedJobsJob.run(server.services, {});
        counts = await countJobsByState(server.db);
      },
    };
    await enqueueJob(server.db, job, {}, { runAt: new Date(0) });
    await runOnce({ ...createRunnerOptions(server.services, [job]), concurrency: 1 });
    return counts;
  }

  test.each([
    [4, 'running'],
    [6, 'due'],
  ])('a job locked for %i minutes with no heartbeat is %s', async (minutes, expectedState) => {
    expect(await countJobsAfterUnlock(minutes)).toHaveProperty(expectedState, 1);
  });

  test.each([
    [4, 'running'],
    [6, 'due'],
  ])('a long job whose heartbeat is %i minutes old is %s', async (minutes, expectedState) => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const counts = await countJobsAfterUnlock(60, async () => {
      vi.advanceTimersByTime(MINUTE_MS);
      await waitUntil(async () => {
        const { numAffectedRows } = await sql`
          update job_runner_heartbeats
          set recorded_at = recorded_at - make_interval(mins => ${minutes})`.execute(server.db);
        expect(numAffectedRows).toBe(1n);
      });
    });
    expect(counts).toHaveProperty(expectedState, 1);
  });
});

test('jobs resume after PostgreSQL was lost in the middle of one', async () => {
  const proxy = await startFaultProxy(server.services.config.databaseUrl);
  const config = { ...server.services.config, databaseUrl: proxy.url };
  const interruptedJob = { name: 'interrupted', run: async () => proxy.setMode('fail') };
  const laterJob = { name: 'later', run: vi.fn() };
  const runner = startJobRunner({ ...server.services, config }, [interruptedJob, laterJob]);
  onTestFinished(() => runner.stop().finally(proxy.close));

  await enqueueJob(server.db, interruptedJob, {}, { runAt: new Date(0) });
  await waitUntil(() => expect(server.logLines.join()).toContain('job runner failed'));
  proxy.setMode('forward');
  await enqueueJob(server.db, laterJob, {}, { runAt: new Date(0) });
  await waitUntil(() => expect(laterJob.run).toHaveBeenCalledOnce());
});

test('an occurrence of a scheduled job runs once when two runners are up', async () => {
  // A runner that starts on a minute boundary schedules that minute at once.
  vi.setSystemTime('2020-01-01T00:00:00Z');
  onTestFinished(() => void vi.useRealTimers());
  const createJob = (name: string) => ({ name, schedule: '* * * * *', run: vi.fn() });
  const sharedJob = createJob('shared');
  // A runner schedules all its jobs in one statement, so its own job shows that it tried sharedJob.
  const ownJobs = [createJob('first_runner'), createJob('second_runner')];
  for (const ownJob of ownJobs) {
    const runner = startJobRunner(server.services, [sharedJob, ownJob]);
    onTestFinished(() => runner.stop());
  }

  await waitUntil(async () => {
    for (const ownJob of ownJobs) expect(ownJob.run).toHaveBeenCalled();
    const { rows: unfinishedJobs } = await sql`
      select from graphile_worker.jobs where task_identifier = 'shared'`.execute(server.db);
    expect(unfinishedJobs).toEqual([]);
  });
  expect(sharedJob.run).toHaveBeenCalledOnce();
});
