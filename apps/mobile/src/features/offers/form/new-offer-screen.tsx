import type { Offer } from '@onhand/core/contract/offer';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '@/ui/query-placeholder';
import { Screen } from '@/ui/screen';

import { latestOfferQuery, useOffer } from '../offer-queries';
import { OfferForm } from './offer-form';
import { offerParamsSchema, type OfferParams } from './offer-values';

interface PrefilledFormProps {
  params: OfferParams;
  templateQuery: UseQueryResult<Offer | null>;
}

/** If the template fails to load, the form opens without its default values. */
function PrefilledForm({ params, templateQuery }: PrefilledFormProps): ReactNode {
  const { t } = useTranslation('offers');
  if (templateQuery.isFetched)
    return <OfferForm params={params} template={templateQuery.data ?? null} />;
  return (
    <Screen title={t('offerShift')} backFallback="/search">
      <QueryPlaceholder query={templateQuery} />
    </Screen>
  );
}

function RepeatedOfferForm({
  params,
  offerId,
}: {
  params: OfferParams;
  offerId: string;
}): ReactNode {
  return <PrefilledForm params={params} templateQuery={useOffer(offerId)} />;
}

export function NewOfferScreen(): ReactNode {
  const params = offerParamsSchema.parse(useLocalSearchParams());
  const templateQuery = useQuery({ ...latestOfferQuery, enabled: !params.repeat });
  if (params.repeat) return <RepeatedOfferForm params={params} offerId={params.repeat} />;
  return <PrefilledForm params={params} templateQuery={templateQuery} />;
}
