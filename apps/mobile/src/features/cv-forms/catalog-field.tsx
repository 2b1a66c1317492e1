import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PickerProps } from '@/features/catalog/picker-sheet';
import { useBoundField } from '@/lib/form/form-context';
import { Button, IconButton } from '@/ui/button';
import { ListGroup, ListRow } from '@/ui/list';

import { SelectionField } from './selection-field';
import { SuggestionChips } from './suggestion-chips';

const MAX_SUGGESTION_COUNT = 10;

interface CatalogFieldProps {
  section: 'activities' | 'locations';
  limit: number;
  /** Best first. The ids already chosen are left out. */
  suggestedIds: readonly number[];
  getName: (id: number) => string;
  Picker: ComponentType<PickerProps>;
}

/** An ordered choice of activities or cities, of which the first is the main one. */
export function CatalogField({
  section,
  limit,
  suggestedIds,
  getName,
  Picker,
}: CatalogFieldProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { value: selectedIds, onChange } = useBoundField<number[]>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function renderRow(id: number, index: number): ReactNode {
    const label = getName(id);
    const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
    const actions = (
      <View className="-my-2 -mr-2 flex-row">
        {index > 0 && (
          <IconButton
            icon={ArrowUpToLine}
            iconSize={20}
            label={t('selection.makeMain', { label })}
            onPress={() => onChange([id, ...otherIds])}
          />
        )}
        <IconButton
          icon={X}
          iconSize={20}
          label={t('common:removeItem', { label })}
          onPress={() => onChange(otherIds)}
        />
      </View>
    );
    const subtitle = index === 0 ? t(`${section}.main`) : undefined;
    return <ListRow key={id} title={label} subtitle={subtitle} trailing={actions} />;
  }

  return (
    <>
      {selectedIds.length > 0 && (
        <SelectionField label={t(`sections.${section}`)} limit={limit}>
          <ListGroup>{selectedIds.map(renderRow)}</ListGroup>
        </SelectionField>
      )}
      <Button
        variant="soft"
        icon={Search}
        label={t(`${section}.add`)}
        onPress={() => setIsPickerOpen(true)}
      />
      <SuggestionChips
        title={t(selectedIds.length === 0 ? `${section}.popular` : `${section}.related`)}
        values={suggestedIds
          .filter((id) => !selectedIds.includes(id))
          .slice(0, MAX_SUGGESTION_COUNT)}
        getLabel={getName}
        isDisabled={selectedIds.length >= limit}
        onAdd={(id) => onChange([...selectedIds, id])}
      />
      <Picker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedIds={selectedIds}
        maxCount={limit}
        onChange={onChange}
      />
    </>
  );
}
