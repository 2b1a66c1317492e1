import type { ReactNode } from 'react';

import { RankScreen } from '@/deferred-screens/screens';
import { RequireUser } from '@/lib/navigation/require-user';

export default function RankRoute(): ReactNode {
  return (
    <RequireUser role="seeker">
      <RankScreen />
    </RequireUser>
  );
}
