import type { ReactNode } from 'react';

import { RankingRulesScreen } from '@/features/insights/ranking-rules-screen';
import { RequireUser } from '@/lib/navigation/require-user';

export default function RankingRulesRoute(): ReactNode {
  return (
    <RequireUser role="seeker">
      <RankingRulesScreen />
    </RequireUser>
  );
}
