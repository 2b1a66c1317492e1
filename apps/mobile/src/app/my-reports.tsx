import type { ReactNode } from 'react';

import { ReportsScreen } from '@/features/report/reports-screen';
import { RequireUser } from '@/lib/navigation/require-user';

export default function ReportsRoute(): ReactNode {
  return (
    <RequireUser>
      <ReportsScreen />
    </RequireUser>
  );
}
