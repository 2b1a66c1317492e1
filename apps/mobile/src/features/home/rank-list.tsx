import type { Rank } from '@onhand/core/contract/stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNames } from '@/features/own-cv/use-stack-names';
import { ListGroup, ListRow } from '@/ui/list';

interface RankListProps {
  ranks: readonly Rank[];
  onPressRank?: () => void;
}

export function RankList({ ranks, onPressRank }: RankListProps): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'rank' });
  const getStackName = useStackNames();

  function describeGap({ xp_gap: xp, position }: Rank): string {
    if (xp === null) return t('top');
    return t(xp === 0 ? 'tied' : 'behind', { xp, position: position - 1 });
  }

  return (
    <ListGroup>
      {ranks.map((rank) => (
        <ListRow
          key={`${rank.activity_id}:${rank.city_id}`}
          title={t(rank.is_visible ? 'position' : 'wouldBePosition', {
            position: rank.position,
            stack: getStackName(rank),
          })}
          subtitle={describeGap(rank)}
          onPress={onPressRank}
        />
      ))}
    </ListGroup>
  );
}
