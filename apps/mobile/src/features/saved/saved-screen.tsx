import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { savedSearchesQuery } from '@/features/stack/saved-searches';
import { ListPlaceholder } from '@/ui/list-placeholder';
import { Screen } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';

import { SavedSearchList } from './saved-search-list';
import { Shortlist } from './shortlist';

export function SavedScreen(): ReactNode {
  const { t } = useTranslation(['saved', 'common']);
  const [segment, setSegment] = useState<'shortlist' | 'searches'>('shortlist');
  const searchesQuery = useQuery({
    ...savedSearchesQuery,
    subscribed: useIsFocused(),
    staleTime: 0,
  });
  const searches = searchesQuery.data;
  const count = new Set(searches?.flatMap((search) => search.new_matches.map(({ id }) => id))).size;
  const title = t('common:tabs.saved');
  const options = [
    { value: 'shortlist', label: t('shortlist.title') },
    {
      value: 'searches',
      label: count > 0 ? t('searches.withNew', { count }) : t('searches.title'),
    },
  ] as const;

  function renderList(): ReactNode {
    if (segment === 'shortlist') return <Shortlist />;
    if (searches) return <SavedSearchList searches={searches} />;
    return <ListPlaceholder query={searchesQuery} />;
  }

  return (
    <Screen title={title} isScrollable={false}>
      <View className="px-4 pb-3">
        <SegmentedControl label={title} options={options} value={segment} onChange={setSegment} />
      </View>
      {renderList()}
    </Screen>
  );
}
