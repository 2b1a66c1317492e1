import type { ReactNode } from 'react';

import { ShiftScreen } from '@/deferred-screens/screens';
import { RequireUser } from '@/lib/navigation/require-user';

export default function ShiftRoute(): ReactNode {
  return (
    <RequireUser>
      <ShiftScreen />
    </RequireUser>
  );
}
