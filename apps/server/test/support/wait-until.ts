import { vi } from 'vitest';

/** Retries `assert` until it passes. The timeout allows for a loaded machine. */
export function waitUntil<Result>(assert: () => Result | Promise<Result>) {
  return vi.waitFor(assert, { timeout: 30_000, interval: 10 });
}
