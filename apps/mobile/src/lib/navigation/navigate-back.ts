import { router, type Href } from 'expo-router';

/** Goes back, or to `fallback` when the screen was opened from a link or a reload. */
export function navigateBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
