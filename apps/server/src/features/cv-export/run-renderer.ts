import type { ChildProcess } from 'node:child_process';
import PQueue from 'p-queue';
import { forkChild, requestFromChild } from '../../lib/child-processes';
import type { ExportedCv } from './exported-cv';
import { PDF_LIMITS } from './limits';

export type RendererRequest = ExportedCv & { photo: Buffer | null };
export type RendererResponse = { pdf: Buffer } | { error: unknown };

const RENDERER_ENTRY_POINT = new URL('renderer-process', import.meta.url);

/** Every call of `runRenderer` goes through it, because they share one child process. */
export const rendererQueue = new PQueue({ concurrency: 1 });

let renderer: ChildProcess | undefined;
let idleTimer: NodeJS.Timeout | undefined;

/** Starting a renderer takes several times as long as a PDF, so it is reused. */
function getRenderer(): ChildProcess {
  if (renderer?.connected && !renderer.killed) return renderer;
  renderer = forkChild(RENDERER_ENTRY_POINT);
  // It must not delay this process's exit. It then ends too, because its channel closes.
  renderer.unref();
  renderer.channel?.unref();
  return renderer;
}

/** Renders in a child process, because a PDF would block this one's event loop. */
export async function runRenderer(request: RendererRequest, timeoutMs: number): Promise<Buffer> {
  clearTimeout(idleTimer);
  const child = getRenderer();
  const response = await requestFromChild<RendererResponse>(child, request, timeoutMs);
  idleTimer = setTimeout(() => child.kill(), PDF_LIMITS.idleTimeoutMs).unref();
  if ('error' in response) throw response.error;
  return response.pdf;
}
