import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@onhand/core/durations';
import { Logger, parseCronItems, run, type RunnerOptions, type Task } from 'graphile-worker';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../db/database';
import type { Services } from './services';

const JOB_CONCURRENCY = 4;
const DEFAULT_MAX_ATTEMPTS = 10;
const JOB_LOCK_TIMEOUT_MS = 5 * MINUTE_MS;
const HEARTBEAT_INTERVAL_MS = MINUTE_MS;
/** How late a job with a future run time can start. */
const POLL_INTERVAL_MS = 500;
const RESTART_DELAY_MS = SECOND_MS;

/** Background work. It runs again if it fails or its process is killed, so it must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  /** A crontab pattern in UTC. Each occurrence runs on one process only. */
  schedule?: string;
  maxAttempts?: number;
  run(services: Services, payload: Payload): Promise<void>;
}

interface EnqueueOptions {
  runAt: Date;
  /** Replaces a pending job that has the same key, keeping its run time. */
  key?: string;
}

/** Builds an expression that adds the job when it is evaluated. */
export function buildJobInsert<Payload>(
  job: Job<Payload>,
  payload: Payload,
  { runAt, key }: EnqueueOptions,
): RawBuilder<unknown> {
  return sql`
    graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      run_at => ${runAt},
      max_attempts => ${job.maxAttempts ?? DEFAULT_MAX_ATTEMPTS},
      job_key => ${key ?? null},
      job_key_mode => 'preserve_run_at'
    )`;
}

/** Given a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  options: EnqueueOptions,
): Promise<void> {
  await sql`select from ${buildJobInsert(job, payload, options)}`.execute(db);
}

async function recordHeartbeat({ db, logger }: Services, runnerId: string | null): Promise<void> {
  try {
    await sql`
      insert into job_runner_heartbeats (runner_id, recorded_at) values (${runnerId}, now())
      on conflict (runner_id) do update set recorded_at = now()`.execute(db);
  } catch (err) {
    logger.warn({ err }, 'job heartbeat failed');
  }
}

/** The queue never renews a lock, so a long job shows by heartbeats that its process is alive. */
function createTask(services: Services, job: Job): Task {
  return async (payload, { job: { locked_by: runnerId } }) => {
    const timer = setInterval(
      () => void recordHeartbeat(services, runnerId),
      HEARTBEAT_INTERVAL_MS,
    );
    try {
      await job.run(services, payload);
    } finally {
      clearInterval(timer);
    }
  };
}

export function createRunnerOptions(services: Services, jobs: Job[]): RunnerOptions {
  return {
    connectionString: services.config.databaseUrl,
    concurrency: JOB_CONCURRENCY,
    maxPoolSize: JOB_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(services, job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap((job) => (job.schedule ? [{ task: job.name, match: job.schedule }] : [])),
    ),
    // The metadata argument is dropped because it holds job payloads.
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') services.logger.warn(message);
    }),
  };
}

/** The queue by itself keeps the jobs of a killed process locked for four hours. */
export const unlockAbandonedJobsJob: Job = {
  name: 'unlock_abandoned_jobs',
  schedule: '* * * * *',
  async run({ db }) {
    // PostgreSQL sets locked_at, so only its own clock can measure a lock's age.
    const cutoff = sql`now() - ${JOB_LOCK_TIMEOUT_MS} * interval '1 millisecond'`;
    await sql`delete from job_runner_heartbeats where recorded_at < ${cutoff}`.execute(db);
    // A runner with a heartbeat or a recent lock is still running, and keeps all of its locks.
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs
        where locked_by not in (select runner_id from job_runner_heartbeats)
        group by locked_by
        having max(locked_at) < ${cutoff}
      ))`.execute(db);
  },
};

/** Also resolves when the runner stops by itself, as it does if it cannot record a job's result. */
async function runJobsUntil(
  stopRequest: Promise<true>,
  services: Services,
  jobs: Job[],
): Promise<void> {
  const runner = await run({
    ...createRunnerOptions(services, [...jobs, unlockAbandonedJobsJob]),
    // Without batching, a result that cannot be recorded is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  const isStopRequested = await Promise.race([stopRequest, runner.promise]);
  if (isStopRequested) await runner.stop();
}

/** Runs jobs, through any outage of PostgreSQL. `stop` waits for those in progress. */
export function startJobRunner(services: Services, jobs: Job[]): { stop(): Promise<void> } {
  const controller = new AbortController();
  const stopRequest = once(controller.signal, 'abort').then(() => true as const);

  async function maintainRunner(): Promise<void> {
    while (!controller.signal.aborted) {
      await runJobsUntil(stopRequest, services, jobs).catch((err: unknown) =>
        services.logger.warn({ err }, 'job runner failed'),
      );
      if (!controller.signal.aborted) await delay(RESTART_DELAY_MS);
    }
  }

  const completion = maintainRunner();
  return {
    stop() {
      controller.abort();
      return completion;
    },
  };
}

/** `failed` counts the jobs that have used all their attempts. */
export async function countJobsByState(db: Database): Promise<Record<string, number>> {
  const { rows } = await sql<Record<string, number>>`
    select
      count(*) filter (where locked_at is not null) as running,
      count(*) filter (where locked_at is null and attempts < max_attempts and run_at <= now()) as due,
      count(*) filter (where locked_at is null and attempts >= max_attempts) as failed
    from graphile_worker.jobs`.execute(db);
  return rows[0] ?? {};
}
