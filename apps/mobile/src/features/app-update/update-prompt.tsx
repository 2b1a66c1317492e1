import type { ReactNode } from 'react';

/** Phones receive new releases from their app store. */
export function UpdatePrompt(): ReactNode {
  return null;
}
