import type { Transaction as KyselyTransaction } from 'kysely';
import pRetry from 'p-retry';
import pg from 'pg';
import type { Services } from '../lib/services';
import type { Tables } from './tables';

export type Transaction = KyselyTransaction<Tables>;

const DEADLOCK_ERROR_CODE = '40P01';
const MAX_DEADLOCK_RETRIES = 2;

type AfterCommitCallback = (services: Services) => Promise<void>;

/** The services of one unit of work. `now` is when it began. */
export interface WriteContext extends Services {
  now: Date;
  /** For side effects outside PostgreSQL. A failure is logged, since the commit stands. */
  runAfterCommit(callback: AfterCommitCallback): void;
}

export interface TransactionContext extends WriteContext {
  db: Transaction;
}

/** `work` runs again if PostgreSQL aborts it to break a deadlock, so it must only write to `db`. */
export function runTransaction<Result>(
  services: Services,
  work: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return runWrite(services, (context) =>
    services.db.transaction().execute((db) => work({ ...context, db, now: services.clock.now() })),
  );
}

/** Like `runTransaction`, for `work` that commits once by itself, as a single statement does. */
export function runWrite<Result>(
  services: Services,
  work: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  return pRetry(() => runWriteOnce(services, work), {
    retries: MAX_DEADLOCK_RETRIES,
    minTimeout: 0,
    shouldRetry({ error }) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_ERROR_CODE;
      if (isDeadlock) services.logger.warn({ err: error }, 'retrying a deadlocked transaction');
      return isDeadlock;
    },
  });
}

async function runWriteOnce<Result>(
  services: Services,
  work: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  const callbacks: AfterCommitCallback[] = [];
  const result = await work({
    ...services,
    now: services.clock.now(),
    runAfterCommit: (callback) => callbacks.push(callback),
  });

  const logFailure = (err: unknown): void =>
    services.logger.error({ err }, 'after-commit callback failed');
  await Promise.all(callbacks.map((callback) => callback(services).catch(logFailure)));
  return result;
}
