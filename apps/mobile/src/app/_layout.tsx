import '@/ui/global.css';

import { Stack } from 'expo-router';
import { Suspense, type ReactNode } from 'react';

import { AccountSync } from '@/deferred-screens/screens';
import { AppShell } from '@/features/shell/app-shell';
import { useSessionStore } from '@/lib/session/session-store';

export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';

export default function RootLayout(): ReactNode {
  // `AccountSync` also cleans up after a session has ended.
  const hasHadSession = useSessionStore(({ user, endReason }) => Boolean(user ?? endReason));
  return (
    <AppShell>
      <Suspense>{hasHadSession && <AccountSync />}</Suspense>
      <Stack screenOptions={{ headerShown: false }} />
    </AppShell>
  );
}
