import type { Role } from '@onhand/core/contract/endpoint';
import type { BrowserContextOptions, Page } from '@playwright/test';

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
];
