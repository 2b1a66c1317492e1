import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { ApiError } from '../../lib/api-error';
import { parseDocument } from './parse-document';
import type { ParserRequest, ParserResponse } from './run-parser';

const WATCHDOG_SOURCE = `
  const { parentPort, workerData: memoryBytes } = require('node:worker_threads');
  function checkMemory() {
    if (process.memoryUsage.rss() > memoryBytes) process.kill(process.pid, 'SIGKILL');
  }
  checkMemory();
  setInterval(checkMemory, 10);
  parentPort.postMessage('started');
`;

/** The watchdog needs its own thread, since parsing blocks this one. */
async function startMemoryWatchdog(memoryBytes: number): Promise<void> {
  const watchdog = new Worker(WATCHDOG_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: memoryBytes,
  });
  await once(watchdog, 'message');
  watchdog.unref();
}

async function handleRequest({ bytes, memoryBytes }: ParserRequest): Promise<ParserResponse> {
  await startMemoryWatchdog(memoryBytes);
  try {
    return { draft: await parseDocument(bytes) };
  } catch (error) {
    // The PDF, ZIP, XML and JSON libraries each throw errors of their own for damaged input.
    return { errorCode: error instanceof ApiError ? error.code : 'unreadable_document' };
  }
}

process.on('message', (request: ParserRequest) => {
  void handleRequest(request).then((response) => process.send?.(response));
});
