import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { startTransition, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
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

interface PickerSearchFieldProps {
  label: string;
  onSearch: (text: string) => void;
  onSubmit: (text: string) => void;
}

/** Below FlashList's default, because each keystroke also replaces the off-screen rows. */
const DRAW_DISTANCE = 120;

/** Holds the text itself, so that a keystroke is painted before any row renders. */
function PickerSearchField({ label, onSearch, onSubmit }: PickerSearchFieldProps): ReactNode {
  const isWide = useIsWide();
  const [text, setText] = useState('');

  function changeText(newText: string): void {
    setText(newText);
    startTransition(() => onSearch(newText));
  }

  return (
    <SearchField
      // On a phone the keyboard would cover the suggestions.
      autoFocus={isWide}
      label={label}
      value={text}
      onChangeText={changeText}
      onSubmitEditing={() => onSubmit(text)}
    />
  );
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
  const listRef = useRef<FlashListRef<PickerRow>>(null);
  const [query, setQuery] = useState('');
  const rows = useMemo(() => searchRows(query), [searchRows, query]);
  const isMultiple = maxCount !== undefined;
  const isFull = isMultiple && selectedIds.length >= maxCount;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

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

  function selectBestMatch(text: string): void {
    const [bestMatch] = text.trim() === '' ? [] : searchRows(text);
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
        <PickerSearchField label={searchLabel} onSearch={setQuery} onSubmit={selectBestMatch} />
      </View>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ type, id }) => `${type}:${id}`}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <View className="px-4">{renderRow(item)}</View>}
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          suggestions && query === '' ? <View className="px-4">{suggestions}</View> : null
        }
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t('noMatch')} message={emptyMessage} />
        }
      />
    </>
  );
}
