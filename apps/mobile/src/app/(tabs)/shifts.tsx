import type { ReactNode } from 'react';

import { ShiftsScreen } from '@/deferred-screens/screens';
import { RequireUser } from '@/lib/navigation/require-user';

export default function ShiftsRoute(): ReactNode {
  return (
    <RequireUser>
      <ShiftsScreen />
    </RequireUser>
  );
}
