import '@/ui/global.css';

import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ChatSync } from '@/features/chat/chat-sync';
import { PushSync } from '@/features/notifications/push-sync';
import { OfferSync } from '@/features/offers/offer-sync';
import { SeekerSync } from '@/features/own-cv/seeker-sync';
import { AppShell } from '@/features/shell/app-shell';

export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <SeekerSync />
      <ChatSync />
      <OfferSync />
      <PushSync />
      <Stack screenOptions={{ headerShown: false }} />
    </AppShell>
  );
}
