import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, type Page } from '@playwright/test';
import type axe from 'axe-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const AXE_SOURCE = readFileSync(AXE_PATH, 'utf8');

/** Each tag selects only the rules that its version and level added. */
const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. */
async function listViolations(tags: string[]) {
  // The app learns of a new colour scheme in the first frame, and has rendered it by the second.
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
  const { violations } = await window.axe.run({ runOnly: tags, resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ rule: id, html, failureSummary })),
  );
}

/** Checks the page as it is now, so wait for the screen's content first. */
export async function expectNoAxeViolations(page: Page): Promise<void> {
  // Once per document, because loading axe takes longer than a check.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE_SOURCE);
  expect(await page.evaluate(listViolations, WCAG_22_AA_TAGS)).toEqual([]);
}

/** Checks the open screen in dark, then leaves it in light. */
export async function expectNoAxeViolationsInBothSchemes(page: Page): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectNoAxeViolations(page);
  }
}
