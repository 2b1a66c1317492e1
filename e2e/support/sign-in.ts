import type { Page } from '@playwright/test';
import { type Account, readLatestCode } from './accounts';
import type { ProductionServer } from './production-server';

/** A document that shares the app's origin and storage, but does not load the app. */
export const SCRIPTLESS_PATH = '/health';

/** Gives the page's browser context the account's session. `page` must be at `SCRIPTLESS_PATH`. */
export async function restoreSession(page: Page, { token, user }: Account): Promise<void> {
  await page.evaluate((json) => localStorage.setItem('session-user', json), JSON.stringify(user));
  const { origin } = new URL(page.url());
  await page.context().addCookies([{ name: 'session', value: token, url: origin, httpOnly: true }]);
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
