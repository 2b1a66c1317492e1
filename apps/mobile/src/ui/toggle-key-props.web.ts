import type { KeyboardEvent } from 'react';

/** React Native Web activates only buttons with Space; ARIA requires it for toggles too. */
export const toggleKeyProps = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};
