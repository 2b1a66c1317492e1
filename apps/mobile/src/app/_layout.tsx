import '@/ui/global.css';

import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppShell } from '@/features/shell/app-shell';

export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }} />
    </AppShell>
  );
}
