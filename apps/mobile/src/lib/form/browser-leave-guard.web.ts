/**
 * Asks before the tab is closed or its history is traversed, neither of which the navigator can
 * prevent. Returns a function that removes the guard.
 */
export function guardBrowserNavigation(confirmLeave: () => Promise<boolean>): () => void {
  const controller = new AbortController();
  const { signal } = controller;

  function interceptTraversal(event: NavigateEvent): void {
    if (event.navigationType !== 'traverse' || !event.cancelable) return;
    event.preventDefault();
    const destinationKey = event.destination.key;
    void confirmLeave().then((shouldLeave) => {
      if (!shouldLeave) return;
      controller.abort();
      window.navigation.traverseTo(destinationKey);
    });
  }

  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  // Older browsers have no Navigation API.
  window.navigation?.addEventListener('navigate', interceptTraversal, { signal });
  return () => controller.abort();
}
