import type { PublicCv } from '@onhand/core/contract/candidates';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCandidatePrefill, openOfferForm } from '@/features/offers/offer-prefill';
import { BookmarkButton } from '@/features/shortlist/bookmark-button';
import { useUser } from '@/lib/session/session-store';
import { Button } from '@/ui/button';

import { ShareCvButton } from './share-cv-button';

export interface CvActionsSlot {
  /** Adds buttons at the end of a CV's header. Route files pass it. */
  renderCvActions?: (cv: PublicCv) => ReactNode;
}

export function CvHeaderActions({
  cv,
  renderCvActions,
}: CvActionsSlot & { cv: PublicCv }): ReactNode {
  return (
    <>
      <BookmarkButton candidate={cv} />
      <ShareCvButton cv={cv} />
      {renderCvActions?.(cv)}
    </>
  );
}

/** Renders nothing for a seeker, or when the candidate cannot receive an offer. */
export function OfferShiftButton({ cv }: { cv: PublicCv }): ReactNode {
  const { t } = useTranslation('offers');
  if (useUser()?.role === 'seeker' || !cv.is_available) return null;
  return (
    <Button
      variant="soft"
      icon={CalendarPlus}
      label={t('offerShiftTo', { name: cv.first_name })}
      onPress={() => openOfferForm([cv], getCandidatePrefill(cv.activity_ids))}
    />
  );
}
