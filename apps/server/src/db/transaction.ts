import type { Transaction as KyselyTransaction } from 'kysely';
import type { Services } from '../lib/services';
import type { Tables } from './tables';

export type Transaction = KyselyTransaction<Tables>;

type AfterCommitCallback = (services: Services) => Promise<void>;

/** The services of one unit of work: `db` is its transaction, and `now` is when it began. */
export interface TransactionContext extends Services {
  db: Transaction;
  now: Date;
  /** For side effects outside PostgreSQL. A failure is logged, since the commit stands. */
  runAfterCommit(callback: AfterCommitCallback): void;
}

export async function runTransaction<Result>(
  services: Services,
  work: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const callbacks: AfterCommitCallback[] = [];
  const result = await services.db.transaction().execute((db) =>
    work({
      ...services,
      db,
      now: services.clock.now(),
      runAfterCommit: (callback) => callbacks.push(callback),
    }),
  );

  for (const callback of callbacks) {
    await callback(services).catch((err: unknown) => {
      services.logger.error({ err }, 'after-commit callback failed');
    });
  }
  return result;
}
