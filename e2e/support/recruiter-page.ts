import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Fills and saves the open Recruiter Profile. */
export async function completeProfile(page: Page): Promise<void> {
  await page.getByLabel('Company name').fill('Le Comptoir Vert');
  await page.getByRole('radio', { name: 'Restaurant' }).click();
  await page.getByLabel('Contact name').fill('Camille');
  await getButton(page, 'Save and continue').click();
}
