import type { Locale } from '@onhand/core/locale';
import type { TransactionContext } from '../../db/transaction';
import { notifyUsers } from '../notifications/notify-user';
import { loadDisplayNames } from '../recruiters/display-names';
import { describeOffer } from './describe-offer';
import type { StoredOffer } from './stored-offer';

/** `name` is the sender's, or empty without one. */
const TITLE_BUILDERS = {
  invited: (name) => ({ en: `${name} offers you a shift`, fr: `${name} vous propose une mission` }),
  reopened: (name) => ({
    en: `${name} has a place free again`,
    fr: `${name} a de nouveau une place libre`,
  }),
  cancelled: () => ({ en: 'Your shift is cancelled', fr: 'Votre mission est annulée' }),
  accepted: (name) => ({
    en: `${name || 'A candidate'} accepted your offer`,
    fr: `${name || 'Une personne'} a accepté votre offre`,
  }),
  declined: (name) => ({
    en: `${name || 'A candidate'} declined your offer`,
    fr: `${name || 'Une personne'} a décliné votre offre`,
  }),
  withdrawn: (name) => ({
    en: `${name || 'Someone you booked'} can no longer come`,
    fr: `${name || 'Une personne prévue'} ne peut plus venir`,
  }),
  expired: () => ({
    en: 'Your offer expired before it was filled',
    fr: 'Votre offre a expiré avant d’être pourvue',
  }),
} satisfies Record<string, (name: string) => Record<Locale, string>>;

interface OfferNotice {
  kind: keyof typeof TITLE_BUILDERS;
  /** Named in the title. Omit it for a notice that must outlive a block or a deletion. */
  senderId?: string | null;
}

export function getOfferPath(offerId: string): string {
  return `/shift/${offerId}`;
}

export async function notifyOfferUsers(
  context: TransactionContext,
  offer: StoredOffer,
  userIds: string[],
  { kind, senderId }: OfferNotice,
): Promise<{ mailedUserIds: string[] }> {
  const senderName = senderId && (await loadDisplayNames(context.db, [senderId])).get(senderId);
  const titles = TITLE_BUILDERS[kind](senderName ?? '');
  const texts = {
    en: { title: titles.en, body: describeOffer(offer, 'en') },
    fr: { title: titles.fr, body: describeOffer(offer, 'fr') },
  };
  // A decline changes nobody's plans, so it does not justify a mail.
  const channel = kind === 'declined' ? 'push' : 'push_or_mail';
  const data = { path: getOfferPath(offer.id) };
  return notifyUsers(
    context,
    userIds.map((userId) => ({ userId, senderId, channel, texts, data })),
  );
}

export async function notifyRecruiter(
  context: TransactionContext,
  offer: StoredOffer,
  notice: OfferNotice,
): Promise<void> {
  if (offer.recruiter_id) await notifyOfferUsers(context, offer, [offer.recruiter_id], notice);
}
