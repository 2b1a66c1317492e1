import { ACTIVITIES, SECTORS, type Activity } from '@onhand/core/catalog/activities';
import { searchActivities } from '@onhand/core/catalog/activity-search';
import type { Locale } from '@onhand/core/locale';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/lib/i18n/locale';

import { PickerList } from './picker-list';
import type { PickerRow } from './picker-option';
import { PickerSheet, type PickerProps } from './picker-sheet';

function toOptionRow({ id, name }: Activity, locale: Locale): PickerRow {
  return { type: 'option', id, title: name[locale] };
}

function listRowsBySector(locale: Locale): PickerRow[] {
  return SECTORS.flatMap(({ id, name }): PickerRow[] => [
    { type: 'heading', id, title: name[locale] },
    ...ACTIVITIES.filter(({ sectorId }) => sectorId === id).map((activity) =>
      toOptionRow(activity, locale),
    ),
  ]);
}

/** Matches are ordered by relevance, so each one names its sector. */
function listMatchingRows(query: string, locale: Locale): PickerRow[] {
  return searchActivities(query, locale).map((activity) => ({
    ...toOptionRow(activity, locale),
    subtitle: SECTORS.find(({ id }) => id === activity.sectorId)?.name[locale],
  }));
}

export function ActivityPicker(pickerProps: PickerProps): ReactNode {
  const { t } = useTranslation('catalog');
  const locale = useLocale();
  const searchRows = useCallback(
    (query: string) =>
      query.trim() === '' ? listRowsBySector(locale) : listMatchingRows(query, locale),
    [locale],
  );

  return (
    <PickerSheet {...pickerProps} title={t('activity.title')}>
      <PickerList
        {...pickerProps}
        searchLabel={t('activity.search')}
        emptyMessage={t('activity.empty')}
        searchRows={searchRows}
      />
    </PickerSheet>
  );
}
