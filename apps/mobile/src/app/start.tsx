import type { ReactNode } from 'react';

import { GuidedStartScreen } from '@/features/guided-start/guided-start-screen';
import { RequireUser } from '@/lib/navigation/require-user';

export default function GuidedStartRoute(): ReactNode {
  return (
    <RequireUser role="seeker">
      <GuidedStartScreen />
    </RequireUser>
  );
}
