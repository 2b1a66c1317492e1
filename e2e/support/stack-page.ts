import type { Locator, Page } from '@playwright/test';
import { LYON, WAITER } from './accounts';

export const WAITER_LYON_PATH = `/search?activity_id=${WAITER}&city_id=${LYON}`;

export function getCards(page: Page): Locator {
  return page.getByTestId('candidate-card');
}
