import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { formatDate } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Chip } from '@/ui/chip';
import { useIsWide } from '@/ui/use-is-wide';

import { RadiusChip } from './radius-chip';
import { countFilters, getSearchHref, NO_PERIOD, type StackSearch } from './stack-search';
import { changeSearch } from './use-stack-search';

interface PeriodChipProps {
  search: StackSearch;
  when: NonNullable<StackSearch['when']>;
}

function PeriodChip({ search, when }: PeriodChipProps): ReactNode {
  const { t } = useTranslation('stack');
  const isSelected = search.when === when;
  return (
    <Chip
      label={t(`period.${when}`)}
      isSelected={isSelected}
      onPress={() => changeSearch(isSelected ? NO_PERIOD : { ...NO_PERIOD, when })}
    />
  );
}

interface SearchChipsProps {
  search: StackSearch;
  onPressDate: () => void;
}

export function SearchChips({ search, onPressDate }: SearchChipsProps): ReactNode {
  const { t } = useTranslation('stack');
  const locale = useLocale();
  const isWide = useIsWide();
  const filterCount = countFilters(search);

  const chips = (
    <>
      <Chip
        role="button"
        icon={SlidersHorizontal}
        label={filterCount > 0 ? t('filters.withCount', { filterCount }) : t('filters.title')}
        isSelected={filterCount > 0}
        onPress={() => router.navigate(getSearchHref('/filters', search))}
      />
      <PeriodChip search={search} when="tonight" />
      <RadiusChip radiusKm={search.radius_km} />
      <PeriodChip search={search} when="now" />
      <PeriodChip search={search} when="tomorrow" />
      <Chip
        role="button"
        icon={Calendar}
        label={search.date ? formatDate(search.date, locale) : t('period.otherDate')}
        isSelected={search.date !== undefined}
        onPress={onPressDate}
      />
    </>
  );

  if (isWide) return <View className="flex-row flex-wrap gap-x-2 px-4 pb-1 pt-2">{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-4 pb-1 pt-2"
    >
      {chips}
    </ScrollView>
  );
}
