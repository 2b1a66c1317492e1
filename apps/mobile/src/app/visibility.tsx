import type { ReactNode } from 'react';

import { VisibilityScreen } from '@/deferred-screens/screens';
import { RequireUser } from '@/lib/navigation/require-user';

export default function VisibilityRoute(): ReactNode {
  return (
    <RequireUser role="seeker">
      <VisibilityScreen />
    </RequireUser>
  );
}
