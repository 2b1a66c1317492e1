import type { Slot } from '@onhand/core/cv/content';
import { WEEKDAYS } from '@onhand/core/cv/slots';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatHours, formatWeekday, formatWeekdays } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

import { DAY_PARTS, listAvailableWeekdays } from './day-parts';

interface SlotsProps {
  slots: readonly Slot[];
}

function GridLabel({ text, className }: { text: string; className: string }): ReactNode {
  return (
    <Text variant="caption" color="muted" maxFontSizeMultiplier={1.15} className={className}>
      {text}
    </Text>
  );
}

/** Hidden from screen readers, which get the exact hours instead. */
function WeekGrid({ slots }: SlotsProps): ReactNode {
  const { t } = useTranslation('cvDetail');
  const locale = useLocale();
  const rows = DAY_PARTS.map((dayPart) => ({
    name: dayPart.name,
    weekdays: listAvailableWeekdays(slots, dayPart),
  })).filter(({ name, weekdays }) => name !== 'night' || weekdays.length > 0);

  return (
    <View aria-hidden className="gap-1.5">
      <View className="flex-row gap-1">
        <View className="w-[72px]" />
        {WEEKDAYS.map((weekday) => (
          <GridLabel
            key={weekday}
            text={formatWeekday(weekday, locale, 'narrow')}
            className="flex-1 text-center"
          />
        ))}
      </View>
      {rows.map(({ name, weekdays }) => (
        <View key={name} className="flex-row items-center gap-1">
          <GridLabel text={t(`dayParts.${name}`)} className="w-[72px]" />
          {WEEKDAYS.map((weekday) => (
            <View
              key={weekday}
              className={clsx(
                'h-5 flex-1 rounded-md',
                weekdays.includes(weekday) ? 'bg-brand' : 'bg-line',
              )}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

/** One row for each distinct schedule, naming the weekdays that share it. */
function HoursList({ slots }: SlotsProps): ReactNode {
  const locale = useLocale();
  const hoursByWeekday = WEEKDAYS.map((weekday) =>
    slots
      .filter((slot) => slot.weekday === weekday)
      .map((slot) => formatHours(slot, locale))
      .sort()
      .join('\n'),
  );
  const distinctHours = [...new Set(hoursByWeekday)].filter((hours) => hours !== '');

  function listWeekdaysWith(hours: string): number[] {
    return WEEKDAYS.filter((weekday) => hoursByWeekday[weekday] === hours);
  }

  return (
    <View role="list" className="gap-2 border-t border-line pt-3">
      {distinctHours.map((hours) => (
        <View key={hours} accessible role="listitem" className="flex-row gap-3">
          <Text variant="smallStrong" className="min-w-[40%] flex-1">
            {formatWeekdays(listWeekdaysWith(hours), locale)}
          </Text>
          <Text variant="small" color="muted" className="shrink text-right">
            {hours}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function AvailabilityCard({ slots }: SlotsProps): ReactNode {
  return (
    <Card className="gap-3">
      <WeekGrid slots={slots} />
      <HoursList slots={slots} />
    </Card>
  );
}
