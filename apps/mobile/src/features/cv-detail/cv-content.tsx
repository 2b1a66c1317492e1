import type { PublicCv } from '@onhand/core/contract/candidates';
import type { Card } from '@onhand/core/contract/stack';
import type { UseQueryResult } from '@tanstack/react-query';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/empty-state';
import { ErrorState } from '@/ui/error-state';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';

import { OfferShiftButton } from './cv-actions';
import { CvBody } from './cv-body';
import { CvHeader, toCvSummary } from './cv-header';

interface CvContentProps {
  cvQuery: UseQueryResult<PublicCv | null>;
  /** Fills the header until the CV arrives. */
  card: Card | undefined;
  /** Offered when the CV is hidden or unknown. */
  unavailableAction?: ReactNode;
}

/** Mounts one render late, so that the header is painted first. */
function SectionSkeletons(): ReactNode {
  if (!useDeferredValue(true, false)) return null;
  return (
    <SkeletonGroup className="gap-4">
      <Skeleton className="h-24" />
      <Skeleton className="h-6 w-32" />
      <Skeleton className="h-44" />
    </SkeletonGroup>
  );
}

/** A public CV in each of its states. */
export function CvContent({ cvQuery, card, unavailableAction }: CvContentProps): ReactNode {
  const { t } = useTranslation('cvDetail');
  const { data: cv, error, refetch } = cvQuery;

  if (cv) {
    return <CvBody cv={cv} thumbnailUrl={card?.photo_url} action={<OfferShiftButton cv={cv} />} />;
  }
  if (cv === null) {
    return (
      <EmptyState
        icon={UserRoundX}
        title={t('unavailable.title')}
        message={t('unavailable.message')}
      >
        {unavailableAction}
      </EmptyState>
    );
  }
  return (
    <>
      {card && <CvHeader summary={toCvSummary(card)} />}
      {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <SectionSkeletons />}
    </>
  );
}
