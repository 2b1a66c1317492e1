import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ranksQuery } from '@/features/own-cv/queries';
import { Button } from '@/ui/button';
import { Section } from '@/ui/section';

import { RankList } from './rank-list';

/** A CV is in up to 25 stacks, which would push the next steps off the screen. */
const MAX_RANK_COUNT = 4;

function openRanks(): void {
  router.navigate('/rank');
}

export function RankSection(): ReactNode {
  const { t } = useTranslation('home');
  const { data: ranks = [] } = useQuery(ranksQuery);
  if (ranks.length === 0) return null;
  return (
    <Section title={t('rank.title')}>
      <RankList ranks={ranks.slice(0, MAX_RANK_COUNT)} onPressRank={openRanks} />
      {ranks.length > MAX_RANK_COUNT && (
        <Button
          variant="ghost"
          label={t('rank.seeAll', { rankCount: ranks.length })}
          onPress={openRanks}
          className="-mb-2"
        />
      )}
    </Section>
  );
}
