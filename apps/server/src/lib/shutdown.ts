import { SECOND_MS } from '@onhand/core/durations';
import { exitWithError, OperatorError } from './operator-error';

/** Under the 30 seconds that Kubernetes allows before SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

/** Resolves at the first SIGINT or SIGTERM. A process that then fails to exit in time is ended. */
export async function waitForShutdownSignal(): Promise<void> {
  // npm forwards the terminal's SIGINT, so a repeated signal must stay handled.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const error = new OperatorError(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms.`);
  setTimeout(() => exitWithError(error), SHUTDOWN_TIMEOUT_MS).unref();
}
