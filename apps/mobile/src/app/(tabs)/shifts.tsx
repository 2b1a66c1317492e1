import type { ReactNode } from 'react';

import { ShiftsScreen } from '@/features/shifts/shifts-screen';
import { RequireUser } from '@/lib/navigation/require-user';

export default function ShiftsRoute(): ReactNode {
  return (
    <RequireUser>
      <ShiftsScreen />
    </RequireUser>
  );
}
