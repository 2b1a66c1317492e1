import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { ALL_JOBS } from '../../src/all-features';
import { createRunnerOptions } from '../../src/lib/jobs';
import type { TestServer } from './test-server';

/** Runs, through the real queue, every job that is due by the test clock. */
export async function runDueJobs({ db, clock, services, jobQueuePool }: TestServer) {
  for (;;) {
    const { rows: dueJobs } = await sql`
      select from graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs where run_at <= ${clock.now()} and attempts = 0),
        run_at => now()
      )`.execute(db);
    if (dueJobs.length === 0) return;
    const options = createRunnerOptions(services, ALL_JOBS);
    await runOnce({ ...options, connectionString: undefined, pgPool: jobQueuePool });
  }
}

/** Runs one occurrence of a job that has a schedule, then the jobs that it made due. */
export async function runScheduledJob(server: TestServer, jobName: string) {
  const job = ALL_JOBS.find(({ name, schedule }) => name === jobName && schedule);
  if (!job) throw new Error(`No scheduled job has the name ${jobName}.`);
  await job.run(server.services, {});
  await runDueJobs(server);
}
