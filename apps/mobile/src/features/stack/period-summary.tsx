import type { ResolvedPeriod } from '@onhand/core/contract/period';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, formatHours } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import type { StackPeriod } from './stack-search';

interface PeriodSummaryProps {
  period: StackPeriod;
  /** Undefined until the server has resolved `period` in the city's time. */
  resolvedPeriod: ResolvedPeriod | undefined;
  onPress: () => void;
}

/** The hours in use, as a button that changes them. It renders nothing without a period. */
export function PeriodSummary({ period, resolvedPeriod, onPress }: PeriodSummaryProps): ReactNode {
  const { t } = useTranslation('stack');
  const locale = useLocale();

  function describePeriod(): string | undefined {
    if (resolvedPeriod) {
      const { date, today } = resolvedPeriod;
      const day = date === today ? t('period.today') : formatDate(date, locale);
      return `${day}, ${formatHours(resolvedPeriod, locale)}`;
    }
    if (period.when) return t(`period.${period.when}`);
    return period.date && formatDate(period.date, locale);
  }

  const description = describePeriod();
  if (!description) return null;
  return (
    <Touchable
      aria-label={t('period.change', { description })}
      aria-haspopup="dialog"
      onPress={onPress}
      className="mx-4 mb-1 flex-row items-center gap-2 rounded-control bg-brand-soft px-3.5 py-1"
    >
      <Icon icon={Clock} size={16} color="brand" />
      <Text variant="smallStrong" maxFontSizeMultiplier={1.3} className="flex-1">
        {description}
      </Text>
      <Icon icon={Pencil} size={16} color="brand" />
    </Touchable>
  );
}
