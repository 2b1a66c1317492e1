import { SECOND_MS } from '@onhand/core/durations';
import { onlineManager } from '@tanstack/react-query';

import { NetworkError } from './errors';

const DEFAULT_TIMEOUT_MS = 12 * SECOND_MS;
/** The app counts as offline once a request has used this fraction of its timeout. */
const SLOW_RESPONSE_FRACTION = 1 / 3;
const UNAVAILABLE_STATUSES = [502, 503, 504];

export interface RequestControls {
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface RawResponse extends Pick<Response, 'ok' | 'status' | 'headers'> {
  text: string;
}

/** Fetches `url` and its body under a timeout, and reports the outcome to `onlineManager`. */
export async function sendRequest(
  url: string,
  init: RequestInit,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestControls,
): Promise<RawResponse> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);
  const timeoutTimer = setTimeout(abortRequest, timeoutMs);
  const slowResponseTimer = setTimeout(
    () => onlineManager.setOnline(false),
    timeoutMs * SLOW_RESPONSE_FRACTION,
  );

  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    const text = await response.text();
    onlineManager.setOnline(!UNAVAILABLE_STATUSES.includes(response.status));
    return { ok: response.ok, status: response.status, headers: response.headers, text };
  } catch (cause) {
    if (signal?.aborted) throw cause;
    onlineManager.setOnline(false);
    const reason = controller.signal.aborted ? `timed out after ${timeoutMs} ms` : 'failed';
    throw new NetworkError(`Request to ${url} ${reason}`, { cause });
  } finally {
    clearTimeout(timeoutTimer);
    clearTimeout(slowResponseTimer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
