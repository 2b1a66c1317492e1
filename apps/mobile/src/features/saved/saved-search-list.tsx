import type { SavedSearch } from '@onhand/core/contract/saved-search';
import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openCvScreen } from '@/features/cv-detail/cv-queries';
import { deleteSavedSearch } from '@/features/stack/saved-searches';
import { SearchRow } from '@/features/stack/search-row';
import { getSearchHref, NO_FILTERS } from '@/features/stack/stack-search';
import { Avatar } from '@/ui/avatar';
import { Button, IconButton } from '@/ui/button';
import { ScrollableEmptyState } from '@/ui/empty-state';
import { ListGroup, ListRow } from '@/ui/list';
import { showErrorToast } from '@/ui/toast';
import { XpBadge } from '@/ui/xp-badge';

function SavedSearchCard({ savedSearch }: { savedSearch: SavedSearch }): ReactNode {
  const { t } = useTranslation('saved');
  const { id, query, new_matches } = savedSearch;
  const search = { ...NO_FILTERS, ...query };
  const deletion = useMutation({ mutationFn: deleteSavedSearch, onError: showErrorToast });

  return (
    <View className="px-4 pb-3">
      <ListGroup>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SearchRow
              icon={Bell}
              search={search}
              trailing={null}
              onPress={() => router.navigate(getSearchHref('/search', search))}
            />
          </View>
          <IconButton
            icon={Trash}
            iconSize={20}
            label={t('searches.delete')}
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate(id)}
            className="-mr-2"
          />
        </View>
        {new_matches.map((card) => (
          <ListRow
            key={card.id}
            leading={<Avatar name={card.first_name} photoUrl={card.photo_url} size={44} />}
            title={card.first_name}
            subtitle={t('searches.newMatch')}
            badge={<XpBadge xp={card.xp} />}
            onPress={() => openCvScreen(card)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

export function SavedSearchList({ searches }: { searches: SavedSearch[] }): ReactNode {
  const { t } = useTranslation('saved');
  if (searches.length === 0) {
    return (
      <ScrollableEmptyState
        icon={Bell}
        title={t('searches.emptyTitle')}
        message={t('searches.emptyMessage')}
      >
        <Button label={t('browse')} onPress={() => router.navigate('/search')} />
      </ScrollableEmptyState>
    );
  }
  return (
    <FlashList
      data={searches}
      keyExtractor={({ id }) => id}
      // The key stops a recycled row from inheriting another search's pending deletion.
      renderItem={({ item }) => <SavedSearchCard key={item.id} savedSearch={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
