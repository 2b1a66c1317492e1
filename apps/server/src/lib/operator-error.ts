/** A fault that the operator can fix. Its message says how, so no stack trace is printed. */
export class OperatorError extends Error {}

export function exitWithError(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
