import type { PayRangeQuery } from '@onhand/core/contract/stack';
import type { SalaryPeriod } from '@onhand/core/cv/salary';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNames } from '@/features/own-cv/use-stack-names';
import { callApi } from '@/lib/api/call-api';
import { formatMoney, formatSalary } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Card } from '@/ui/card';
import { Chip, ChipGroup } from '@/ui/chip';
import { Text } from '@/ui/text';

/** Amounts converted from another period are rounded to figures that people would ask for. */
const ROUNDING_STEPS: Record<SalaryPeriod, number> = { hour: 0.25, month: 10, year: 100 };

interface PayRangeHintProps {
  query: PayRangeQuery;
  onSelect: (amount: number) => void;
}

/** Renders nothing while the range is unknown, or where too few candidates state a salary. */
export function PayRangeHint({ query, onSelect }: PayRangeHintProps): ReactNode {
  const { t } = useTranslation('editor');
  const locale = useLocale();
  const getStackName = useStackNames();
  const { data } = useQuery({
    queryKey: ['pay-range', query],
    queryFn: ({ signal }) => callApi('GET /stack/pay-range', { query, signal }),
  });
  if (!data?.range) return null;

  const period = query.salary_period;
  const roundAmount = (amount: number): number =>
    Math.round(amount / ROUNDING_STEPS[period]) * ROUNDING_STEPS[period];
  const { low, median, high } = data.range;
  const amounts = [...new Set([low, median, high].map(roundAmount))];
  const title = t('salary.usualRange', {
    low: formatMoney(roundAmount(low), locale),
    high: formatSalary(roundAmount(high), period, locale),
  });

  return (
    <Card className="gap-1">
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="small" color="muted">
        {t('salary.usualRangeSource', { stack: getStackName(query) })}
      </Text>
      <ChipGroup label={title}>
        {amounts.map((amount) => (
          <Chip key={amount} label={formatMoney(amount, locale)} onPress={() => onSelect(amount)} />
        ))}
      </ChipGroup>
    </Card>
  );
}
