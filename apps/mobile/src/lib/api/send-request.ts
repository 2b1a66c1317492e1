import { SECOND_MS } from '@onhand/core/durations';
import { onlineManager } from '@tanstack/react-query';

import { NetworkError } from './errors';
import { fetchWithProgress, type ApiRequestInit } from './fetch-with-progress';

const DEFAULT_TIMEOUT_MS = 12 * SECOND_MS;
/** A request is slow once it has used this fraction of its timeout. */
const SLOW_RESPONSE_FRACTION = 1 / 3;
const UNAVAILABLE_STATUSES = [502, 503, 504];

export interface RequestControls {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Receives the fraction of the body's bytes that have been sent, from 0 to 1. */
  onUploadProgress?: (sentFraction: number) => void;
}

export interface RawResponse extends Pick<Response, 'ok' | 'status' | 'headers'> {
  /** Bytes for a successful download, and text otherwise. */
  body: string | Uint8Array<ArrayBuffer>;
}

let slowRequestListener: (() => void) | undefined;

export function setSlowRequestListener(listener: typeof slowRequestListener): void {
  slowRequestListener = listener;
}

/** Fetches `url` and its body under a timeout, and reports the outcome to `onlineManager`. */
export async function sendRequest(
  url: string,
  { isDownload, ...init }: ApiRequestInit & { isDownload: boolean },
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS, onUploadProgress }: RequestControls,
): Promise<RawResponse> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);
  const timeoutTimer = setTimeout(abortRequest, timeoutMs);
  const slowResponseTimer = setTimeout(
    () => slowRequestListener?.(),
    timeoutMs * SLOW_RESPONSE_FRACTION,
  );

  try {
    const abortableInit = { ...init, signal: controller.signal };
    const response = onUploadProgress
      ? await fetchWithProgress(url, abortableInit, onUploadProgress)
      : await fetch(url, abortableInit);
    const body =
      isDownload && response.ok
        ? new Uint8Array(await response.arrayBuffer())
        : await response.text();
    onlineManager.setOnline(!UNAVAILABLE_STATUSES.includes(response.status));
    return { ok: response.ok, status: response.status, headers: response.headers, body };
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
