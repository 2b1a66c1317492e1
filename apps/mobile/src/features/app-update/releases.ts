// The exported page registers the service worker. On a page without one, nothing here takes effect.
import { focusManager } from '@tanstack/react-query';

async function checkForNewRelease(
  registration: ServiceWorkerRegistration,
  onNewRelease: () => void,
): Promise<void> {
  try {
    await registration.update();
  } catch (error) {
    // A network failure is a TypeError, and the next check retries. A SecurityError means that the
    // worker's URL no longer serves a script, so the worker would hide the origin's current app.
    const isWorkerRemoved = error instanceof DOMException && error.name === 'SecurityError';
    if (isWorkerRemoved && (await registration.unregister())) onNewRelease();
  }
}

async function watchRegistration(onNewRelease: () => void, signal: AbortSignal): Promise<void> {
  // This resolves once a worker is active, so any other worker belongs to a newer release.
  const registration = await navigator.serviceWorker.ready;
  if (signal.aborted) return;

  function watchNewWorker(): void {
    if (registration.waiting) onNewRelease();
    registration.installing?.addEventListener('statechange', watchNewWorker, { signal });
  }
  watchNewWorker();
  registration.addEventListener('updatefound', watchNewWorker, { signal });

  // An installed app can stay open for days without the navigation that makes a browser check.
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) void checkForNewRelease(registration, onNewRelease);
  });
  signal.addEventListener('abort', unsubscribeFromFocus);
  await checkForNewRelease(registration, onNewRelease);
}

/** Calls `onNewRelease` once a newer release is downloaded. Returns a function that unsubscribes. */
export function subscribeToNewRelease(onNewRelease: () => void): () => void {
  const controller = new AbortController();
  // Browsers omit the API on an insecure origin.
  if ('serviceWorker' in navigator) void watchRegistration(onNewRelease, controller.signal);
  return () => controller.abort();
}

/** Reloads this tab only. A form with unsaved changes asks first, through `beforeunload`. */
export async function loadNewRelease(): Promise<void> {
  const reloadPage = (): void => window.location.reload();
  const waitingWorker = (await navigator.serviceWorker.getRegistration())?.waiting;
  // No worker is waiting if another tab has already activated it.
  if (!waitingWorker) return reloadPage();

  navigator.serviceWorker.addEventListener('controllerchange', reloadPage, { once: true });
  waitingWorker.postMessage({ type: 'SKIP_WAITING' });
}
