import type { Page } from '@playwright/test';
import { type Account, readLatestCode } from './accounts';
import type { ProductionServer } from './production-server';

/** Gives the page's browser context the account's session. Call it before the first `goto`. */
export async function restoreSession(
  page: Page,
  server: ProductionServer,
  { token, user }: Account,
): Promise<void> {
  const localStorage = [{ name: 'session-user', value: JSON.stringify(user) }];
  const context = page.context();
  await context.setStorageState({ cookies: [], origins: [{ origin: server.url, localStorage }] });
  await context.addCookies([{ name: 'session', value: token, url: server.url, httpOnly: true }]);
}

/** Submits `email` on the open Sign-in screen, and returns the code that it received. */
export async function requestCodeThroughUi(
  page: Page,
  server: ProductionServer,
  email: string,
): Promise<string> {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Six-digit code').waitFor();
  return readLatestCode(server, email);
}

/** Enters the email and its code on the open Sign-in screen. A new account then needs a role. */
export async function signInThroughUi(
  page: Page,
  server: ProductionServer,
  email: string,
): Promise<void> {
  const code = await requestCodeThroughUi(page, server, email);
  await page.getByLabel('Six-digit code').fill(code);
}

/** Creates an account from the open Sign-in screen, with the preselected role. */
export async function signUpThroughUi(
  page: Page,
  server: ProductionServer,
  email: string,
): Promise<void> {
  await signInThroughUi(page, server, email);
  await page.getByRole('button', { name: 'Create my account' }).click();
}
