import { shortlistEndpoints } from '@onhand/core/contract/shortlist';
import { runTransaction } from '../../db/transaction';
import { defineRoute } from '../../http/route';
import { toSinglePage } from '../../lib/cursor';
import type { Feature } from '../../lib/feature';
import { loadCandidateMarks } from './candidate-marks';
import { listShortlist, saveShortlistEntry } from './entries';

export const shortlistFeature: Feature = {
  routes: [
    defineRoute(shortlistEndpoints.listShortlist, async ({ services, session }) =>
      toSinglePage(await listShortlist(services, session.user.id)),
    ),

    defineRoute(shortlistEndpoints.saveShortlistEntry, ({ services, session, params, body }) =>
      runTransaction(services, (context) =>
        saveShortlistEntry(context, session.user, params.candidate_id, body.note),
      ),
    ),

    defineRoute(shortlistEndpoints.deleteShortlistEntry, async ({ services, session, params }) => {
      await services.db
        .deleteFrom('shortlist_entries')
        .where('recruiter_id', '=', session.user.id)
        .where('candidate_id', '=', params.candidate_id)
        .execute();
    }),

    defineRoute(shortlistEndpoints.getCandidateMarks, ({ services, session, body }) =>
      loadCandidateMarks(services.db, session.user.id, body.candidate_ids),
    ),
  ],

  async exportUserData({ db }, user) {
    if (user.role !== 'recruiter') return {};
    const shortlist = await db
      .selectFrom('shortlist_entries')
      .select(['candidate_id', 'first_name', 'note', 'created_at'])
      .where('recruiter_id', '=', user.id)
      .orderBy('created_at')
      .execute();
    return { shortlist };
  },
};
