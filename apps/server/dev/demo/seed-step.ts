import PQueue from 'p-queue';
import { runTransaction, type TransactionContext } from '../../src/db/transaction';
import { ApiError } from '../../src/lib/api-error';
import type { Services } from '../../src/lib/services';
import type { DemoCandidate } from './demo-candidate';

const BATCH_SIZE = 50;
const BATCH_CONCURRENCY = 4;

export interface SeedProgress {
  /** What is counted, as a plural noun. */
  label: string;
  doneCount: number;
  totalCount: number;
}

export interface SeedContext {
  services: Services;
  candidates: DemoCandidate[];
  reportProgress: (progress: SeedProgress) => void;
}

/**
 * Runs at every start and writes only what is missing. So an interrupted seeding resumes, a
 * complete one is skipped, and a new step reaches existing databases.
 */
export type SeedStep = (context: SeedContext) => Promise<void>;

/** Ignores a refusal, which means that an account was blocked or hidden through the app. */
export async function runUnlessRefused(
  services: Services,
  work: (context: TransactionContext) => Promise<void>,
): Promise<void> {
  try {
    await runTransaction(services, work);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
  }
}

export async function processInBatches<Item>(
  { reportProgress }: SeedContext,
  label: string,
  items: Item[],
  processBatch: (batch: Item[]) => Promise<void>,
): Promise<void> {
  const batches = Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
  let doneCount = 0;
  await new PQueue({ concurrency: BATCH_CONCURRENCY }).addAll(
    batches.map((batch) => async () => {
      await processBatch(batch);
      doneCount += batch.length;
      reportProgress({ label, doneCount, totalCount: items.length });
    }),
  );
}
