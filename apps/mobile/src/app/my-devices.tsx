import type { ReactNode } from 'react';

import { DevicesScreen } from '@/features/account/devices-screen';
import { RequireUser } from '@/lib/navigation/require-user';

export default function DevicesRoute(): ReactNode {
  return (
    <RequireUser>
      <DevicesScreen />
    </RequireUser>
  );
}
