import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/lib/api/call-api';
import { formatMoney } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Text } from '@/ui/text';

import { calculateGrossPay } from '../offer-rules';
import { localPeriodSchema, offerFormSchema, type OfferValues } from './offer-values';

/** Renders nothing until the pay and the hours are valid. */
export function GrossTotal({ values }: { values: OfferValues }): ReactNode {
  const { t } = useTranslation('offers');
  const locale = useLocale();
  const hourlyRate = offerFormSchema.shape.hourly_rate.safeParse(values.hourly_rate).data;
  const query = localPeriodSchema.safeParse(values).data;
  // Only the server knows the city's clock changes.
  const { data: period } = useQuery({
    queryKey: ['offer-period', query],
    queryFn: query ? ({ signal }) => callApi('GET /period', { query, signal }) : skipToken,
  });
  if (!period || hourlyRate === undefined) return null;

  const grossPay = calculateGrossPay(period, hourlyRate);
  return (
    <Text role="status" variant="smallStrong" className="text-center">
      {t('form.grossTotal', {
        count: values.places,
        amount: formatMoney(grossPay, locale),
        total: formatMoney(grossPay * values.places, locale),
      })}
    </Text>
  );
}
