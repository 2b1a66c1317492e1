import type { ReactNode } from 'react';

import { ReportsScreen } from '@/deferred-screens/screens';
import { RequireUser } from '@/lib/navigation/require-user';

export default function ReportsRoute(): ReactNode {
  return (
    <RequireUser>
      <ReportsScreen />
    </RequireUser>
  );
}
