import { findActivity } from '@onhand/core/catalog/activities';
import type { User } from '@onhand/core/contract/account';
import { PRODUCT_NAME } from '@onhand/core/product';
import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import type { Services } from '../../lib/services';
import { findRecruiterProfile } from '../recruiters/profiles';
import { describeOffer } from './describe-offer';
import { getOfferPath } from './offer-notifications';
import { getInvitation, loadUserOffer, type StoredOffer } from './stored-offer';

/** The event's UID is the offer's id, so a second import makes no duplicate. Times are in UTC. */
export async function createCalendarFile(
  { db, config, clock }: Services,
  user: User,
  offerId: string,
): Promise<Buffer> {
  const offer = await loadUserOffer(db, user, offerId);
  const profile = offer.recruiter_id
    ? await findRecruiterProfile(db, offer.recruiter_id)
    : undefined;
  const activityName = findActivity(offer.activity_id)?.name[user.locale];

  const calendar = new ICalCalendar({ prodId: { company: PRODUCT_NAME, product: PRODUCT_NAME } });
  calendar.createEvent({
    id: offer.id,
    stamp: clock.now(),
    start: offer.starts_at,
    end: offer.ends_at,
    status: getEventStatus(offer, user),
    summary: [activityName, profile?.company_name].filter(Boolean).join(' · '),
    location: offer.address,
    description: `${describeOffer(offer, user.locale)}\n\n${offer.note}`.trim(),
    url: `${config.publicUrl}${getOfferPath(offer.id)}`,
  });
  return Buffer.from(calendar.toString());
}

function getEventStatus(offer: StoredOffer, user: User): ICalEventStatus {
  if (offer.cancelled_at) return ICalEventStatus.CANCELLED;
  if (user.role === 'recruiter') return ICalEventStatus.CONFIRMED;
  const { status } = getInvitation(offer, user.id);
  if (status === 'pending') return ICalEventStatus.TENTATIVE;
  return status === 'accepted' ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED;
}
