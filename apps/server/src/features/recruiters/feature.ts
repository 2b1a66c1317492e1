import { recruiterEndpoints } from '@onhand/core/contract/recruiter';
import { runTransaction } from '../../db/transaction';
import { defineRoute } from '../../http/route';
import { ApiError } from '../../lib/api-error';
import type { Feature } from '../../lib/feature';
import { findRecruiterProfile, saveRecruiterProfile } from './profiles';

export const recruitersFeature: Feature = {
  routes: [
    defineRoute(recruiterEndpoints.getProfile, async ({ services, session }) => {
      const profile = await findRecruiterProfile(services.db, session.user.id);
      if (!profile) throw new ApiError('not_found');
      return profile;
    }),

    defineRoute(recruiterEndpoints.saveProfile, ({ services, session, body }) =>
      runTransaction(services, (context) => saveRecruiterProfile(context, session.user.id, body)),
    ),
  ],

  async exportUserData({ db }, user) {
    return { recruiter_profile: await findRecruiterProfile(db, user.id) };
  },
};
