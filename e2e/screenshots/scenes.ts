import type { Role } from '@onhand/core/contract/endpoint';
import type { BrowserContextOptions, Page } from '@playwright/test';
import { DESKTOP_CONTEXT } from '../support/browser-options';
import { getCards, WAITER_LYON_PATH } from '../support/stack-page';

export interface Scene {
  /** The picture is saved as `<name>.png`. */
  name: string;
  path: string;
  /** The demo account to sign in as. */
  role?: Role;
  /** Overrides the light, English phone. */
  contextOptions?: BrowserContextOptions;
  /** Performs any taps, and waits for the content that the picture must show. */
  preparePage: (page: Page) => Promise<void>;
}

export const SCENES: Scene[] = [
  {
    name: 'welcome',
    path: '/',
    preparePage: (page) => page.getByRole('button', { name: "I'm hiring" }).waitFor(),
  },
  {
    name: 'stack',
    path: `${WAITER_LYON_PATH}&radius_km=10&when=tonight`,
    role: 'recruiter',
    preparePage: (page) => getCards(page).filter({ hasText: 'Lyon' }).first().waitFor(),
  },
  {
    name: 'cv',
    path: WAITER_LYON_PATH,
    role: 'recruiter',
    async preparePage(page) {
      await getCards(page).filter({ hasText: 'Lyon' }).first().click();
      await page.getByRole('heading', { name: 'Experience' }).waitFor();
    },
  },
  {
    name: 'home',
    path: '/home',
    role: 'seeker',
    preparePage: (page) =>
      page
        .getByText(/Waiter · Lyon/)
        .first()
        .waitFor(),
  },
  {
    name: 'thread-offer',
    path: '/messages',
    role: 'seeker',
    contextOptions: { colorScheme: 'dark' },
    async preparePage(page) {
      await page.getByRole('button', { name: /Le Comptoir Vert/ }).click();
      await page.getByText('Place des Terreaux, Lyon').waitFor();
    },
  },
  {
    name: 'stack-desktop',
    path: WAITER_LYON_PATH,
    role: 'recruiter',
    contextOptions: DESKTOP_CONTEXT,
    async preparePage(page) {
      await page.getByRole('button', { name: 'City, Lyon' }).waitFor();
      await page.getByRole('heading', { name: 'Experience' }).waitFor();
    },
  },
];
