import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { UpdatePrompt } from '@/features/app-update/update-prompt';
import { startConnectivityMonitor } from '@/lib/connectivity';
import { startCachePersistence } from '@/lib/query/cache-persistence';
import { queryClient } from '@/lib/query/query-client';
import { useLocaleSync } from '@/lib/session/use-locale-sync';
import { ConfirmHost } from '@/ui/confirm';
import { KeyboardProvider } from '@/ui/keyboard';
import { NavigationTheme } from '@/ui/navigation-theme';
import { ToastHost } from '@/ui/toast';

import { useStartup } from './use-startup';

void SplashScreen.preventAutoHideAsync();

/** The app's providers. `children` mount once the session, language and cache are restored. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => startConnectivityMonitor(), []);
  useEffect(() => startCachePersistence(), []);
  useLocaleSync();

  const isReady = useStartup();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <KeyboardProvider>
        <NavigationTheme>
          <StatusBar />
          <UpdatePrompt />
          {children}
          <ToastHost />
          <ConfirmHost />
        </NavigationTheme>
      </KeyboardProvider>
    </QueryClientProvider>
  );
}
