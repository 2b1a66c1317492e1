import { savedSearchEndpoints } from '@onhand/core/contract/saved-search';
import { runTransaction } from '../../db/transaction';
import { defineRoute } from '../../http/route';
import { toSinglePage } from '../../lib/cursor';
import type { Feature } from '../../lib/feature';
import { sendSearchAlertsJob } from './alerts';
import { listSavedSearches, saveSearch } from './searches';

export const savedSearchesFeature: Feature = {
  routes: [
    defineRoute(savedSearchEndpoints.listSavedSearches, async ({ services, session }) =>
      toSinglePage(await listSavedSearches(services.db, session.user.id, services.clock.now())),
    ),

    defineRoute(savedSearchEndpoints.saveSearch, ({ services, session, body }) =>
      runTransaction(services, (context) => saveSearch(context, session.user, body)),
    ),

    defineRoute(savedSearchEndpoints.deleteSavedSearch, async ({ services, session, params }) => {
      await services.db
        .deleteFrom('saved_searches')
        .where('recruiter_id', '=', session.user.id)
        .where('id', '=', params.id)
        .execute();
    }),
  ],

  jobs: [sendSearchAlertsJob],

  async exportUserData({ db }, user) {
    if (user.role !== 'recruiter') return {};
    const searches = await db
      .selectFrom('saved_searches')
      .select(['id', 'query', 'created_at', 'alerted_at'])
      .where('recruiter_id', '=', user.id)
      .orderBy('created_at')
      .execute();
    return { saved_searches: searches };
  },
};
