import type { CvDraft } from '@onhand/core/contract/cv-document';
import type { ErrorCode } from '@onhand/core/contract/errors';
import PQueue from 'p-queue';
import { ApiError } from '../../lib/api-error';
import { ChildExitError, forkChild, requestFromChild } from '../../lib/child-processes';
import { IMPORT_LIMITS } from './limits';

export interface ParserRequest {
  bytes: Buffer;
  memoryBytes: number;
}

export type ParserResponse = { draft: CvDraft } | { errorCode: ErrorCode };

const PARSER_ENTRY_POINT = new URL('parser-process', import.meta.url);

export const parserQueue = new PQueue({ concurrency: IMPORT_LIMITS.concurrency });

/** Parses in a child process: a worker thread's memory limit would not cover inflated buffers. */
export async function runParser(
  bytes: Buffer,
  { memoryBytes, timeoutMs }: { memoryBytes: number; timeoutMs: number },
): Promise<CvDraft> {
  const child = forkChild(PARSER_ENTRY_POINT);
  try {
    const request: ParserRequest = { bytes, memoryBytes };
    const response = await requestFromChild<ParserResponse>(child, request, timeoutMs);
    if ('errorCode' in response) throw new ApiError(response.errorCode);
    return response.draft;
  } catch (error) {
    throw isLimitExit(error) ? new ApiError('document_too_large') : error;
  } finally {
    child.kill();
  }
}

/** The timeout and the memory watchdog send SIGKILL; V8 aborts when its heap is full. */
function isLimitExit(error: unknown): boolean {
  return (
    error instanceof ChildExitError && (error.signal === 'SIGKILL' || error.signal === 'SIGABRT')
  );
}
