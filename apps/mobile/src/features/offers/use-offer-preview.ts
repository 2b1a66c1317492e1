import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { formatHours, joinDetails } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';

import { formatOfferTitle } from './format-offer';
import { getOfferQuery } from './offer-queries';

/** One line about an offer in the reader's language. Its message's `text` is in the sender's. */
export function useOfferPreview(offerId: string | undefined): string {
  const { t } = useTranslation('offers');
  const locale = useLocale();
  // The activity and hours of an offer never change, so any cached copy will do.
  const { data: offer } = useQuery({ ...getOfferQuery(offerId), staleTime: Infinity });
  if (!offer) return t('shiftOffer');
  const text = joinDetails([formatOfferTitle(offer, locale), formatHours(offer, locale)]);
  return t('preview', { text });
}
