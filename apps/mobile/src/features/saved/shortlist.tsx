import type { ShortlistEntry } from '@onhand/core/contract/shortlist';
import { SECOND_MS } from '@onhand/core/durations';
import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FLOATING_BUTTON_INSET, SelectionBar } from '@/features/offers/selection-bar';
import { useSelectionStore } from '@/features/offers/selection-store';
import { shortlistQuery } from '@/features/shortlist/shortlist-queries';
import { Button } from '@/ui/button';
import { ScrollableEmptyState } from '@/ui/empty-state';
import { ListPlaceholder } from '@/ui/list-placeholder';
import { Text } from '@/ui/text';

import { NoteSheet } from './note-sheet';
import { ShortlistCard } from './shortlist-card';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

export function Shortlist(): ReactNode {
  const { t } = useTranslation('saved');
  const entriesQuery = useQuery({
    ...shortlistQuery,
    subscribed: useIsFocused(),
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const entries = entriesQuery.data;
  const [editedEntry, setEditedEntry] = useState<ShortlistEntry>();
  const firstSelectedId = useSelectionStore(({ recipients }) => recipients[0]?.id);

  if (!entries) return <ListPlaceholder query={entriesQuery} />;
  if (entries.length === 0) {
    return (
      <ScrollableEmptyState
        icon={Bookmark}
        title={t('shortlist.emptyTitle')}
        message={t('shortlist.emptyMessage')}
      >
        <Button label={t('browse')} onPress={() => router.navigate('/search')} />
      </ScrollableEmptyState>
    );
  }

  const availableCards = entries.flatMap(({ card }) => card ?? []);
  const activity_id = availableCards.find(({ id }) => id === firstSelectedId)?.main_activity_id;
  return (
    <>
      <FlashList
        data={entries}
        keyExtractor={({ candidate }) => candidate.id}
        renderItem={({ item }) => <ShortlistCard entry={item} onEditNote={setEditedEntry} />}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_INSET }}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Text role="status" variant="smallStrong" className="pb-2">
            {t('shortlist.availableCount', { count: availableCards.length, total: entries.length })}
          </Text>
        }
      />
      <SelectionBar prefill={{ activity_id }} hasCandidates={availableCards.length > 0} />
      {editedEntry && <NoteSheet entry={editedEntry} onClose={() => setEditedEntry(undefined)} />}
    </>
  );
}
