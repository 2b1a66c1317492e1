import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/use-is-wide';

import type { PickerProps } from './picker-sheet';

export interface PickerRow {
  type: 'heading' | 'option';
  id: number;
  title: string;
  subtitle?: string;
}

interface PickerListProps extends PickerProps {
  searchLabel: string;
  emptyMessage: string;
  searchRows: (query: string) => PickerRow[];
}

/** The search field and virtualised rows of a picker. */
export function PickerList({
  searchLabel,
  emptyMessage,
  searchRows,
  selectedIds,
  maxCount,
  suggestions,
  onChange,
  onClose,
}: PickerListProps): ReactNode {
  const { t } = useTranslation('catalog');
  const isWide = useIsWide();
  const listRef = useRef<FlashListRef<PickerRow>>(null);
  const [query, setQuery] = useState('');
  // A keystroke is painted before the rows are searched and rendered.
  const deferredQuery = useDeferredValue(query);
  const rows = useMemo(() => searchRows(deferredQuery), [searchRows, deferredQuery]);
  const isMultiple = maxCount !== undefined;
  const isFull = isMultiple && selectedIds.length >= maxCount;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [deferredQuery]);

  function selectOption(id: number): void {
    if (!isMultiple) {
      onChange([id]);
      onClose();
    } else if (selectedIds.includes(id)) {
      onChange(selectedIds.filter((selectedId) => selectedId !== id));
    } else if (!isFull) {
      onChange([...selectedIds, id]);
    }
  }

  function selectBestMatch(): void {
    const [bestMatch] = query.trim() === '' ? [] : searchRows(query);
    if (bestMatch?.type === 'option') selectOption(bestMatch.id);
  }

  function renderRow({ type, id, title, subtitle }: PickerRow): ReactNode {
    if (type === 'heading') {
      return (
        <Text variant="smallStrong" color="brand" headingLevel={3} className="pb-1 pt-5">
          {title}
        </Text>
      );
    }
    const isSelected = selectedIds.includes(id);
    return (
      <View className="border-b border-line">
        <ListRow
          role={isMultiple ? 'checkbox' : 'radio'}
          aria-checked={isSelected}
          title={title}
          subtitle={subtitle}
          trailing={isSelected ? <Icon icon={Check} color="brand" /> : null}
          isDisabled={isFull && !isSelected}
          onPress={() => selectOption(id)}
        />
      </View>
    );
  }

  return (
    <>
      <View className="px-4 pb-2">
        <SearchField
          // On a phone the keyboard would cover the suggestions.
          autoFocus={isWide}
          label={searchLabel}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={selectBestMatch}
        />
      </View>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ type, id }) => `${type}:${id}`}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <View className="px-4">{renderRow(item)}</View>}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          suggestions && deferredQuery === '' ? <View className="px-4">{suggestions}</View> : null
        }
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t('noMatch')} message={emptyMessage} />
        }
      />
    </>
  );
}
