import type { ReactNode } from 'react';

import { RankingRulesScreen } from '@/deferred-screens/screens';
import { RequireUser } from '@/lib/navigation/require-user';

export default function RankingRulesRoute(): ReactNode {
  return (
    <RequireUser role="seeker">
      <RankingRulesScreen />
    </RequireUser>
  );
}
