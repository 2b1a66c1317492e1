import { findActivity } from '@onhand/core/catalog/activities';
import { OFFER_LIMITS } from '@onhand/core/contract/offer';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActivityPicker } from '@/features/catalog/activity-picker';
import { CityPicker } from '@/features/catalog/city-picker';
import { useCityNames } from '@/features/catalog/use-city-catalog';
import { getDeviceDate } from '@/lib/dates';
import { useBoundField } from '@/lib/form/form-context';
import { useLocale } from '@/lib/i18n/locale';
import { IconButton } from '@/ui/button';
import { ChipGroup, RemovableChip } from '@/ui/chip';
import { DateField } from '@/ui/date-field';
import { Field } from '@/ui/field';
import { SelectField } from '@/ui/select-field';
import { Text } from '@/ui/text';

import type { Recipient } from '../recipients';

export function RecipientsField({ recipients }: { recipients: Recipient[] }): ReactNode {
  const { t } = useTranslation('offers');
  const { value: candidateIds, error, onChange } = useBoundField<string[]>();
  return (
    <Field
      label={t('form.recipients')}
      error={recipients.length > 0 ? error : t('form.noRecipient')}
    >
      <ChipGroup label={t('form.recipients')}>
        {recipients.map(({ id, first_name }) => (
          <RemovableChip
            key={id}
            label={first_name}
            onRemove={() => onChange(candidateIds.filter((otherId) => otherId !== id))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

const PICKERS = { activity: ActivityPicker, city: CityPicker };

export function CatalogSelectField({ kind }: { kind: keyof typeof PICKERS }): ReactNode {
  const { t } = useTranslation('catalog');
  const locale = useLocale();
  const getCityName = useCityNames();
  const { value: selectedId, error, onChange } = useBoundField<number | undefined>();
  const [isOpen, setIsOpen] = useState(false);
  const Picker = PICKERS[kind];

  function getName(id: number): string | undefined {
    return kind === 'city' ? getCityName(id) : findActivity(id)?.name[locale];
  }

  return (
    <>
      <SelectField
        label={t(`${kind}.title`)}
        placeholder={t(`${kind}.title`)}
        value={selectedId ? getName(selectedId) : undefined}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Picker
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        selectedIds={selectedId ? [selectedId] : []}
        onChange={([id]) => onChange(id)}
      />
    </>
  );
}

export function ShiftDateField(): ReactNode {
  const { t } = useTranslation('offers');
  return (
    <DateField label={t('form.date')} minDate={getDeviceDate()} {...useBoundField<string>()} />
  );
}

export function PlacesField(): ReactNode {
  const { t } = useTranslation('offers');
  const { value: placeCount, onChange } = useBoundField<number>();
  return (
    <View role="group" aria-label={t('form.places')} className="flex-row items-center gap-1">
      <View className="flex-1 pr-2">
        <Text variant="smallStrong">{t('form.places')}</Text>
        <Text variant="small" color="muted">
          {t('form.placesHint', { count: placeCount })}
        </Text>
      </View>
      <IconButton
        variant="soft"
        icon={Minus}
        label={t('form.removePlace')}
        isDisabled={placeCount <= 1}
        onPress={() => onChange(placeCount - 1)}
      />
      <Text role="status" variant="heading" className="min-w-8 text-center">
        {placeCount}
      </Text>
      <IconButton
        variant="soft"
        icon={Plus}
        label={t('form.addPlace')}
        isDisabled={placeCount >= OFFER_LIMITS.places}
        onPress={() => onChange(placeCount + 1)}
      />
    </View>
  );
}
