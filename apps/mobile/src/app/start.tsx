import type { ReactNode } from 'react';

import { GuidedStartScreen } from '@/deferred-screens/screens';
import { RequireUser } from '@/lib/navigation/require-user';

export default function GuidedStartRoute(): ReactNode {
  return (
    <RequireUser role="seeker">
      <GuidedStartScreen />
    </RequireUser>
  );
}
