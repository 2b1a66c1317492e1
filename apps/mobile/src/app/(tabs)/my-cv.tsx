import type { ReactNode } from 'react';

import { MyCvScreen } from '@/deferred-screens/screens';
import { RequireUser } from '@/lib/navigation/require-user';

export default function MyCvRoute(): ReactNode {
  return (
    <RequireUser role="seeker">
      <MyCvScreen />
    </RequireUser>
  );
}
