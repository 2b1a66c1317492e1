import type { ReactNode } from 'react';

import { RankScreen } from '@/features/home/rank-screen';
import { RequireUser } from '@/lib/navigation/require-user';

export default function RankRoute(): ReactNode {
  return (
    <RequireUser role="seeker">
      <RankScreen />
    </RequireUser>
  );
}
