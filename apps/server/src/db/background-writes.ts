import PQueue from 'p-queue';
import type { Logger } from 'pino';

const MAX_QUEUED_WRITE_COUNT = 1000;

/** One at a time, so that these writes hold one connection at most. */
const writeQueue = new PQueue({ concurrency: 1 });

/** For statistics that a response must not wait for. A write is dropped when the queue is full. */
export function executeInBackground(logger: Logger, query: { execute(): Promise<unknown> }): void {
  if (writeQueue.size >= MAX_QUEUED_WRITE_COUNT) return;
  writeQueue
    .add(() => query.execute())
    .catch((err: unknown) => logger.warn({ err }, 'background write failed'));
}
