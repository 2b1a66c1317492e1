import type { ReactNode } from 'react';

import { HomeScreen } from '@/deferred-screens/screens';
import { RequireUser } from '@/lib/navigation/require-user';

export default function HomeRoute(): ReactNode {
  return (
    <RequireUser role="seeker">
      <HomeScreen />
    </RequireUser>
  );
}
