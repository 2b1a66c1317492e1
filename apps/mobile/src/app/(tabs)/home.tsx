import type { ReactNode } from 'react';

import { HomeScreen } from '@/features/home/home-screen';
import { RequireUser } from '@/lib/navigation/require-user';

export default function HomeRoute(): ReactNode {
  return (
    <RequireUser role="seeker">
      <HomeScreen />
    </RequireUser>
  );
}
