import { router, type Href } from 'expo-router';

/** Makes `href` the only screen in the stack. */
export function resetNavigation(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
