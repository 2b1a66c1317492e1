import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Services } from './services';

const JOB_CONCURRENCY = 4;
const DEFAULT_MAX_ATTEMPTS = 10;

/** Background work. A job can run twice after a crash, so `run` must be idempotent. */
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

/** Given a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  { runAt, key }: EnqueueOptions,
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      run_at => ${runAt},
      max_attempts => ${job.maxAttempts ?? DEFAULT_MAX_ATTEMPTS},
      job_key => ${key ?? null},
      job_key_mode => 'preserve_run_at'
    )`.execute(db);
}

export function createRunnerOptions(services: Services, jobs: Job[]): RunnerOptions {
  return {
    connectionString: services.config.databaseUrl,
    concurrency: JOB_CONCURRENCY,
    maxPoolSize: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.run(services, payload)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap((job) => (job.schedule ? [{ task: job.name, match: job.schedule }] : [])),
    ),
    // The metadata argument is dropped because it holds job payloads.
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') services.logger.warn(message);
    }),
  };
}

export function startJobRunner(services: Services, jobs: Job[]): Promise<Runner> {
  return run(createRunnerOptions(services, jobs));
}
