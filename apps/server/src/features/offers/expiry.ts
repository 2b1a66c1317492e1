import { isAnyOf } from '../../db/bulk';
import { runTransaction, type TransactionContext } from '../../db/transaction';
import type { Job } from '../../lib/jobs';
import { notifyRecruiter } from './offer-notifications';
import { getOfferStatus, loadOffers, publishOfferChange } from './stored-offer';

const BATCH_SIZE = 100;

/** Announces each expiry once. Requests compare `expires_at` themselves, so a late run is safe. */
export const expireOffersJob: Job = {
  name: 'expire_offers',
  schedule: '* * * * *',
  async run(services) {
    let offerCount;
    do {
      offerCount = await runTransaction(services, announceExpiries);
    } while (offerCount === BATCH_SIZE);
  },
};

async function announceExpiries(context: TransactionContext): Promise<number> {
  const { db, now } = context;
  const dueOffers = db
    .selectFrom('offers')
    .selectAll()
    .where('is_expiry_handled', '=', false)
    .where('expires_at', '<=', now);
  const offers = await loadOffers(db, dueOffers.limit(BATCH_SIZE).forNoKeyUpdate().skipLocked());

  for (const offer of offers) {
    if (getOfferStatus(offer, now) !== 'expired') continue;
    await notifyRecruiter(context, offer, { kind: 'expired' });
    publishOfferChange(context, offer);
  }
  const offerIds = offers.map((offer) => offer.id);
  await db
    .updateTable('offers')
    .set({ is_expiry_handled: true })
    .where(isAnyOf('id', offerIds))
    .execute();
  return offers.length;
}
