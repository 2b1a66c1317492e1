import type { ReactNode } from 'react';

import { ImportScreen } from '@/deferred-screens/screens';
import { RequireUser } from '@/lib/navigation/require-user';

export default function ImportRoute(): ReactNode {
  return (
    <RequireUser role="seeker">
      <ImportScreen />
    </RequireUser>
  );
}
