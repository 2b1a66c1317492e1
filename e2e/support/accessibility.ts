import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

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
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  expect(await page.evaluate(listViolations, WCAG_22_AA_TAGS)).toEqual([]);
}
