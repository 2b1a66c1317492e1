import type { User } from '@onhand/core/contract/account';
import { type Offer, offerEndpoints } from '@onhand/core/contract/offer';
import { runTransaction, type TransactionContext } from '../../db/transaction';
import { defineRoute, type Session } from '../../http/route';
import type { Services } from '../../lib/services';
import { acceptOffer, confirmShift, declineOffer } from './answer-offer';
import { createCalendarFile } from './calendar-file';
import { cancelInvitation, cancelOffer } from './cancel-offers';
import { listOffers, readOffer } from './read-offers';
import { createOffer, inviteCandidates } from './send-offer';

interface OfferRequest {
  services: Services;
  session: Session;
  params: { id: string };
}

/** Commits `applyChange`, then reads the offer outside its lock. */
async function changeOffer(
  { services, session, params }: OfferRequest,
  applyChange: (context: TransactionContext, user: User, offerId: string) => Promise<void>,
): Promise<Offer> {
  await runTransaction(services, (context) => applyChange(context, session.user, params.id));
  return readOffer(services, session.user, params.id);
}

export const offerRoutes = [
  defineRoute(offerEndpoints.createOffer, async ({ services, session, body }) => {
    const offerId = await runTransaction(services, (context) =>
      createOffer(context, session.user, body),
    );
    return readOffer(services, session.user, offerId);
  }),

  defineRoute(offerEndpoints.listOffers, ({ services, session, query }) =>
    listOffers(services, session.user, query),
  ),

  defineRoute(offerEndpoints.getOffer, ({ services, session, params }) =>
    readOffer(services, session.user, params.id),
  ),

  defineRoute(offerEndpoints.getCalendarFile, async ({ services, session, params, reply }) => {
    const file = await createCalendarFile(services, session.user, params.id);
    reply.header('content-disposition', 'attachment; filename="shift.ics"');
    return file;
  }),

  defineRoute(offerEndpoints.acceptOffer, (input) => changeOffer(input, acceptOffer)),

  defineRoute(offerEndpoints.declineOffer, (input) => changeOffer(input, declineOffer)),

  defineRoute(offerEndpoints.cancelOffer, (input) => changeOffer(input, cancelOffer)),

  defineRoute(offerEndpoints.inviteCandidates, (input) =>
    changeOffer(input, (context, user, offerId) =>
      inviteCandidates(context, user, offerId, input.body.candidate_ids),
    ),
  ),

  defineRoute(offerEndpoints.cancelInvitation, (input) =>
    changeOffer(input, (context, user, offerId) =>
      cancelInvitation(context, user, offerId, input.params.candidate_id),
    ),
  ),

  defineRoute(offerEndpoints.confirmOwnShift, (input) =>
    changeOffer(input, (context, user, offerId) => confirmShift(context, user, offerId, user.id)),
  ),

  defineRoute(offerEndpoints.confirmInviteeShift, (input) =>
    changeOffer(input, (context, user, offerId) =>
      confirmShift(context, user, offerId, input.params.candidate_id),
    ),
  ),
];
