import { callEndpoints } from '@onhand/core/contract/call';
import { candidateEndpoints, type PublicCv } from '@onhand/core/contract/candidates';
import { insightEndpoints } from '@onhand/core/contract/insight';
import { addMilliseconds, DAY_MS } from '@onhand/core/durations';
import { formatPhone } from '@onhand/core/validation/phone';
import type { Database } from '../../db/database';
import { runTransaction } from '../../db/transaction';
import { getClientNetwork } from '../../http/client';
import { defineRoute } from '../../http/route';
import { ApiError } from '../../lib/api-error';
import type { Feature } from '../../lib/feature';
import type { Candidate } from '../candidates/candidate';
import { loadCandidate } from '../candidates/load-candidates';
import { toPublicCv } from '../candidates/public-cv';
import { recordCvView } from '../insights/cv-views';
import { isPhoneShared, loadCandidateAccess } from './candidate-access';
import { revealPhone } from './reveal-phone';
import { countVerifiedShifts } from './track-record';

const REVEAL_RETENTION_MS = 90 * DAY_MS;

async function loadPublicCv(
  db: Database,
  candidate: Candidate,
  canCall: boolean,
): Promise<PublicCv> {
  const verified_shift_count = await countVerifiedShifts(db, candidate.id);
  return { ...toPublicCv(candidate), can_call: canCall, verified_shift_count };
}

export const contactFeature: Feature = {
  routes: [
    defineRoute(candidateEndpoints.getPublicCv, async ({ services, session, params, request }) => {
      const candidate = await loadCandidate(services.db, params.id);
      const { canViewCv, canCall } = await loadCandidateAccess(services, candidate, session?.user);
      if (!canViewCv) throw new ApiError('not_found');
      const viewer = { network: getClientNetwork(request), userId: session?.user.id };
      recordCvView(services, candidate, viewer);
      return loadPublicCv(services.db, candidate, canCall);
    }),

    defineRoute(insightEndpoints.getCvPreview, async ({ services, session }) => {
      const candidate = await loadCandidate(services.db, session.user.id);
      return loadPublicCv(services.db, candidate, isPhoneShared(candidate));
    }),

    defineRoute(callEndpoints.revealPhone, async ({ services, session, params }) => {
      const phone = await runTransaction(services, (context) =>
        revealPhone(context, session.user, params.id),
      );
      return { phone, formatted_phone: formatPhone(phone) };
    }),
  ],

  jobs: [
    {
      name: 'delete_expired_phone_reveals',
      schedule: '25 3 * * *',
      async run({ db, clock }) {
        const cutoff = addMilliseconds(clock.now(), -REVEAL_RETENTION_MS);
        await db.deleteFrom('phone_reveals').where('revealed_at', '<=', cutoff).execute();
      },
    },
  ],

  async exportUserData({ db }, user) {
    const reveals = await db
      .selectFrom('phone_reveals')
      .selectAll()
      .where(user.role === 'recruiter' ? 'recruiter_id' : 'candidate_id', '=', user.id)
      .orderBy('revealed_at')
      .execute();
    return { phone_reveals: reveals };
  },
};
