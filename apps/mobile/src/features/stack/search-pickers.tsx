import { findActivity } from '@onhand/core/catalog/activities';
import Briefcase from 'lucide-react-native/icons/briefcase';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ActivityPicker } from '@/features/catalog/activity-picker';
import { CityPicker } from '@/features/catalog/city-picker';
import { NearMeButton } from '@/features/catalog/near-me-button';
import { useCityNames } from '@/features/catalog/use-city-catalog';
import { useLocale } from '@/lib/i18n/locale';
import { SelectField } from '@/ui/select-field';

import { RecentSearchList } from './recent-search-list';
import type { StackSearch } from './stack-search';
import { changeSearch } from './use-stack-search';

/** In a narrower window the icons would truncate most names. */
const MIN_WINDOW_WIDTH_FOR_ICONS = 375;

export function SearchPickers({ search }: { search: StackSearch }): ReactNode {
  const { t } = useTranslation('catalog');
  const locale = useLocale();
  const getCityName = useCityNames();
  const hasIcons = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICONS;
  const [openPicker, setOpenPicker] = useState<'activity' | 'city'>();
  const { activity_id, city_id } = search;

  function closePicker(): void {
    setOpenPicker(undefined);
  }

  function selectSuggestion(changes: Partial<StackSearch>): void {
    changeSearch(changes);
    closePicker();
  }

  return (
    <View className="flex-row gap-2 px-4">
      <View className="flex-[6]">
        <SelectField
          isLabelHidden
          icon={hasIcons ? Briefcase : undefined}
          label={t('activity.title')}
          placeholder={t('activity.title')}
          value={activity_id ? findActivity(activity_id)?.name[locale] : undefined}
          onPress={() => setOpenPicker('activity')}
        />
        <ActivityPicker
          isOpen={openPicker === 'activity'}
          onClose={closePicker}
          selectedIds={activity_id ? [activity_id] : []}
          onChange={([id]) => changeSearch({ activity_id: id })}
          suggestions={<RecentSearchList onSelect={selectSuggestion} />}
        />
      </View>
      <View className="flex-[5]">
        <SelectField
          isLabelHidden
          icon={hasIcons ? MapPin : undefined}
          label={t('city.title')}
          placeholder={t('city.title')}
          value={city_id ? getCityName(city_id) : undefined}
          onPress={() => setOpenPicker('city')}
        />
        <CityPicker
          isOpen={openPicker === 'city'}
          onClose={closePicker}
          selectedIds={city_id ? [city_id] : []}
          onChange={([id]) => changeSearch({ city_id: id })}
          suggestions={<NearMeButton onLocate={(id) => selectSuggestion({ city_id: id })} />}
        />
      </View>
    </View>
  );
}
