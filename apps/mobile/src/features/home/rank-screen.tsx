import type { Rank } from '@onhand/core/contract/stack';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/features/own-cv/loading-state';
import { ranksQuery } from '@/features/own-cv/queries';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { RankList } from './rank-list';

function RankOverview({ ranks }: { ranks: Rank[] }): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'rank' });
  const editButton = (
    <Button variant="soft" label={t('editCv')} onPress={() => router.dismissTo('/my-cv')} />
  );
  if (ranks.length === 0) {
    return (
      <EmptyState icon={Trophy} title={t('emptyTitle')} message={t('emptyMessage')}>
        {editButton}
      </EmptyState>
    );
  }
  return (
    <>
      {ranks.some((rank) => !rank.is_visible) && <Banner icon={EyeOff} message={t('hidden')} />}
      <Text color="muted">{t('explanation')}</Text>
      <RankList ranks={ranks} />
      {editButton}
    </>
  );
}

export function RankScreen(): ReactNode {
  const { t } = useTranslation(['home', 'insights']);
  const { data: ranks, error } = useQuery(ranksQuery);
  return (
    <Screen title={t('rank.title')} backFallback="/home">
      {ranks ? <RankOverview ranks={ranks} /> : <LoadingState error={error} />}
      <Button
        variant="ghost"
        label={t('insights:ranking.title')}
        onPress={() => router.navigate('/ranking-rules')}
      />
    </Screen>
  );
}
