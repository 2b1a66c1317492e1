import { verificationEndpoints } from '@onhand/core/contract/verification';
import { runTransaction } from '../../db/transaction';
import { defineRoute } from '../../http/route';
import { ApiError } from '../../lib/api-error';
import type { Feature } from '../../lib/feature';
import { findVerificationRequest, requestVerification } from './requests';

export const verificationFeature: Feature = {
  routes: [
    defineRoute(verificationEndpoints.getVerificationRequest, async ({ services, session }) => {
      const request = await findVerificationRequest(services.db, session.user.id);
      if (!request) throw new ApiError('not_found');
      return request;
    }),

    defineRoute(verificationEndpoints.requestVerification, ({ services, session, body }) =>
      runTransaction(services, (context) => requestVerification(context, session.user, body)),
    ),
  ],

  async exportUserData({ db }, user) {
    return { verification_request: await findVerificationRequest(db, user.id) };
  },
};
