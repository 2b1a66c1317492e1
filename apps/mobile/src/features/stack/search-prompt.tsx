import Search from 'lucide-react-native/icons/search';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useCityCatalog } from '@/features/catalog/use-city-catalog';
import { EmptyState } from '@/ui/empty-state';

import { RecentSearchList } from './recent-search-list';
import { useRecentSearches } from './recent-searches';
import { SearchShortcuts } from './search-shortcuts';
import { isCompleteSearch, parseSearch } from './stack-search';
import { changeSearch } from './use-stack-search';

/** Paired with the largest cities, in order: Cook, Sales assistant and Waiter. */
const STARTER_ACTIVITY_IDS = [3, 26, 1];

/** Shown until both an activity and a city are chosen. */
export function SearchPrompt(): ReactNode {
  const { t } = useTranslation('stack');
  const { data: catalog } = useCityCatalog();
  const hasRecentSearches = useRecentSearches().length > 0;
  const largestCities = catalog?.searchCities('', STARTER_ACTIVITY_IDS.length) ?? [];
  const starterSearches = largestCities
    .map(({ id }, index) => parseSearch({ activity_id: STARTER_ACTIVITY_IDS[index], city_id: id }))
    .filter(isCompleteSearch);

  return (
    <ScrollView contentContainerClassName="gap-4 px-4 pb-6">
      <View className="-my-4">
        <EmptyState
          icon={UserRoundSearch}
          title={t('prompt.title')}
          message={t('prompt.message')}
        />
      </View>
      {hasRecentSearches ? (
        <RecentSearchList onSelect={changeSearch} />
      ) : (
        <SearchShortcuts
          title={t('prompt.starters')}
          icon={Search}
          searches={starterSearches}
          onSelect={changeSearch}
        />
      )}
    </ScrollView>
  );
}
