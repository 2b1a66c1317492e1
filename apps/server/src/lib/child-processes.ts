import { type ChildProcess, fork, type Serializable } from 'node:child_process';

/** The child process ended before it answered. */
export class ChildExitError extends Error {
  constructor(
    exitCode: number | null,
    readonly signal: NodeJS.Signals | null,
  ) {
    super(`The child process ended with ${signal ?? `exit code ${exitCode}`}.`);
  }
}

/**
 * Without an extension, `entryPoint` names the bundle's `.js` file or the `.ts` source. The child
 * inherits `process.execArgv`, and with it the TypeScript loader of a parent that runs from source.
 */
export function forkChild(entryPoint: URL): ChildProcess {
  // The child gets no secrets, and what libraries print about a document reaches no log.
  return fork(entryPoint, { env: {}, stdio: 'ignore', serialization: 'advanced' });
}

/** Resolves to the child's next message, so a child takes one request at a time. */
export function requestFromChild<Response>(
  child: ChildProcess,
  request: Serializable,
  timeoutMs: number,
): Promise<Response> {
  const timer = setTimeout(() => child.kill('SIGKILL'), timeoutMs);
  return new Promise<Response>((resolve, reject) => {
    const rejectAfterExit = (exitCode: number | null, signal: NodeJS.Signals | null): void =>
      reject(new ChildExitError(exitCode, signal));
    child.on('error', reject).once('close', rejectAfterExit);
    child.once('message', (response) => {
      child.off('error', reject).off('close', rejectAfterExit);
      resolve(response as Response);
    });
    // A send fails only if the child has ended, which the close listener reports.
    child.send(request, () => undefined);
  }).finally(() => clearTimeout(timer));
}
