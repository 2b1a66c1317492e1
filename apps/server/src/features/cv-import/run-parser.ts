import { fork } from 'node:child_process';
import type { CvDraft } from '@onhand/core/contract/cv-document';
import type { ErrorCode } from '@onhand/core/contract/errors';
import PQueue from 'p-queue';
import { ApiError } from '../../lib/api-error';
import { IMPORT_LIMITS } from './limits';

export interface ParserRequest {
  bytes: Buffer;
  memoryBytes: number;
}

export type ParserResponse = { draft: CvDraft } | { errorCode: ErrorCode };

/**
 * Without an extension, this names the bundle's `.js` file or the `.ts` source. The child inherits
 * `process.execArgv`, and with it the TypeScript loader of a parent that runs from source.
 */
const PARSER_ENTRY_POINT = new URL('parser-process', import.meta.url);

export const parserQueue = new PQueue({ concurrency: IMPORT_LIMITS.concurrency });

/** Parses in a child process: a worker thread's memory limit would not cover inflated buffers. */
export function runParser(
  bytes: Buffer,
  { memoryBytes, timeoutMs }: { memoryBytes: number; timeoutMs: number },
): Promise<CvDraft> {
  return new Promise((resolve, reject) => {
    const child = fork(PARSER_ENTRY_POINT, {
      // The child gets no secrets, and what libraries print about a document reaches no log.
      env: {},
      stdio: 'ignore',
      serialization: 'advanced',
      timeout: timeoutMs,
      killSignal: 'SIGKILL',
    });
    child.on('error', reject);
    child.once('message', (response: ParserResponse) => {
      if ('draft' in response) resolve(response.draft);
      else reject(new ApiError(response.errorCode));
      child.kill();
    });
    child.once('close', (exitCode, signal) => {
      // The timeout and the memory watchdog send SIGKILL; V8 aborts when its heap is full.
      if (signal === 'SIGKILL' || signal === 'SIGABRT') reject(new ApiError('document_too_large'));
      else reject(new Error(`The parser process ended with ${signal ?? `exit code ${exitCode}`}.`));
    });
    // A send fails only if the child has ended, which the close listener reports.
    child.send({ bytes, memoryBytes } satisfies ParserRequest, () => undefined);
  });
}
