import { noop } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { restoreLocale } from '@/lib/i18n/locale';
import { restoreCache } from '@/lib/query/cache-persistence';
import { refreshUser } from '@/lib/session/session-actions';
import { restoreSession } from '@/lib/session/session-store';
import { loadFonts } from '@/ui/fonts';

async function restoreAccount(): Promise<void> {
  const mayHaveToken = await restoreSession();
  await restoreCache();
  // Not awaited: the stored user is enough to open the app, online or not.
  if (mayHaveToken) refreshUser().catch(noop);
}

/** Loads what the first screen needs, and returns true once done. */
export function useStartup(): boolean {
  const [isReady, setIsReady] = useState(false);
  const [error, setError] = useState<Error>();
  useEffect(() => {
    // The app works with default fonts and without its session, but not without its texts.
    const optionalSteps = Promise.allSettled([loadFonts(), restoreAccount()]);
    Promise.all([restoreLocale(), optionalSteps]).then(() => setIsReady(true), setError);
  }, []);
  if (error) throw error;
  return isReady;
}
