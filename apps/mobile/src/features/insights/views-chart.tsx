import type { DailyViews } from '@onhand/core/contract/insight';
import { clsx } from 'clsx';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Text } from '@/ui/text';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 88;

/** One bar per day. Each prints its count, and is one labelled image for screen readers. */
export function ViewsChart({ days }: { days: readonly DailyViews[] }): ReactNode {
  const { t } = useTranslation('insights');
  const locale = useLocale();
  const maxCount = Math.max(1, ...days.map((day) => day.view_count));

  return (
    <View role="group" aria-label={t('views.chart')} className="flex-row items-end gap-2">
      {days.map(({ date, view_count: count }) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={t('views.day', { count, date: formatDate(date, locale) })}
          className="flex-1 items-center gap-1"
        >
          <Text variant="captionStrong" color={count > 0 ? 'ink' : 'muted'}>
            {count}
          </Text>
          <View
            className={clsx('w-full max-w-10 rounded-tag', count > 0 ? 'bg-brand' : 'bg-line')}
            style={{ height: Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT) }}
          />
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5} className="capitalize">
            {dayjs(date).locale(locale).format('dd')}
          </Text>
        </View>
      ))}
    </View>
  );
}
