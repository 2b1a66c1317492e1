import type { BrowserContext } from '@playwright/test';

/** Runs in the page. */
function throwOnPolicyViolation(): void {
  addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) => {
    throw new Error(`The content security policy's ${effectiveDirective} blocked ${blockedURI}.`);
  });
}

/** Appends the uncaught errors and policy violations of every page in `context` to `errors`. */
export async function collectErrors(context: BrowserContext, errors: Error[]): Promise<void> {
  context.on('weberror', (webError) => errors.push(webError.error()));
  await context.addInitScript(throwOnPolicyViolation);
}
