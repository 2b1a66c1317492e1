import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useLatestCallback } from '@/lib/use-latest-callback';
import { EmptyState } from '@/ui/empty-state';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/use-is-wide';

import { PickerOption, PickerRowsContext, type PickerRow } from './picker-option';
import type { PickerProps } from './picker-sheet';
import { useIncrementalRows } from './use-incremental-rows';

interface PickerListProps extends PickerProps {
  searchLabel: string;
  emptyMessage: string;
  searchRows: (query: string) => PickerRow[];
}

const ROW_HEIGHTS = { oneLine: 48, twoLines: 68 };

/** The search field and rows of a picker. */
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
  const [query, setQuery] = useState('');
  const rows = useMemo(() => searchRows(query), [searchRows, query]);
  const { renderedRowCount, scrollViewProps, resetToFirstPage } = useIncrementalRows(
    rows.length,
    rows[0]?.subtitle ? ROW_HEIGHTS.twoLines : ROW_HEIGHTS.oneLine,
  );
  const isMultiple = maxCount !== undefined;
  const isFull = isMultiple && selectedIds.length >= maxCount;

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    resetToFirstPage();
  }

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

  const selectRow = useLatestCallback((index: number) => {
    const row = rows[index];
    if (row?.type === 'option') selectOption(row.id);
  });

  function selectBestMatch(): void {
    if (query.trim() !== '') selectRow(0);
  }

  // Keyed by index, so that a keystroke changes the rows' text instead of replacing their views.
  function renderRow({ type, id, title }: PickerRow, index: number): ReactNode {
    if (type === 'heading') {
      return (
        <Text
          key={index}
          variant="smallStrong"
          color="brand"
          headingLevel={3}
          className="pb-1 pt-5"
        >
          {title}
        </Text>
      );
    }
    const isSelected = selectedIds.includes(id);
    return (
      <PickerOption
        key={index}
        role={isMultiple ? 'checkbox' : 'radio'}
        index={index}
        isSelected={isSelected}
        isDisabled={isFull && !isSelected}
        onSelect={selectRow}
      />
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
          onChangeText={changeQuery}
          onSubmitEditing={selectBestMatch}
        />
      </View>
      <ScrollView
        {...scrollViewProps}
        testID="picker-rows"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4"
      >
        {query === '' && suggestions}
        <PickerRowsContext value={rows}>
          {rows.slice(0, renderedRowCount).map(renderRow)}
        </PickerRowsContext>
        {rows.length === 0 && (
          <EmptyState icon={SearchX} title={t('noMatch')} message={emptyMessage} />
        )}
      </ScrollView>
    </>
  );
}
