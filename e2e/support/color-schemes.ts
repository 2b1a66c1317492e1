import type { Page } from '@playwright/test';
import { expectNoAxeViolations } from './accessibility';

/** Checks the open screen in dark, then leaves it in light. */
export async function expectNoAxeViolationsInBothSchemes(page: Page): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectNoAxeViolations(page);
  }
}
