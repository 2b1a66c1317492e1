import PQueue from 'p-queue';
import { ApiError } from '../../src/lib/api-error';
import { splitIntoChunks } from '../../src/lib/chunks';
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

/** A refusal means that an account was blocked or hidden through the app since the last start. */
export function ignoreRefusal(error: unknown): void {
  if (!(error instanceof ApiError)) throw error;
}

export async function processInBatches<Item>(
  { reportProgress }: SeedContext,
  label: string,
  items: Item[],
  processBatch: (batch: Item[]) => Promise<void>,
): Promise<void> {
  let doneCount = 0;
  await new PQueue({ concurrency: BATCH_CONCURRENCY }).addAll(
    splitIntoChunks(items, BATCH_SIZE).map((batch) => async () => {
      await processBatch(batch);
      doneCount += batch.length;
      reportProgress({ label, doneCount, totalCount: items.length });
    }),
  );
}
