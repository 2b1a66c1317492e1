import type { ReactNode } from 'react';

import { DevicesScreen } from '@/deferred-screens/screens';
import { RequireUser } from '@/lib/navigation/require-user';

export default function DevicesRoute(): ReactNode {
  return (
    <RequireUser>
      <DevicesScreen />
    </RequireUser>
  );
}
