import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { WelcomeScreen } from '@/features/welcome/welcome-screen';
import { LANDING_PATHS } from '@/lib/navigation/landing-paths';
import { useUser } from '@/lib/session/session-store';

export default function WelcomeRoute(): ReactNode {
  const user = useUser();
  return user ? <Redirect href={LANDING_PATHS[user.role]} /> : <WelcomeScreen />;
}
