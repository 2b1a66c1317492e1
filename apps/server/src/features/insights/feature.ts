import { insightEndpoints } from '@onhand/core/contract/insight';
import { defineRoute } from '../../http/route';
import { toSinglePage } from '../../lib/cursor';
import type { Feature } from '../../lib/feature';
import { loadCandidate } from '../candidates/load-candidates';
import { deleteExpiredViewsJob, listDailyViews } from './cv-views';
import { listHeldXp } from './held-xp';
import { listPhoneReveals } from './phone-reveals';

export const insightsFeature: Feature = {
  routes: [
    defineRoute(insightEndpoints.listDailyViews, async ({ services, session }) =>
      toSinglePage(
        await listDailyViews(services, await loadCandidate(services.db, session.user.id)),
      ),
    ),

    defineRoute(insightEndpoints.listPhoneReveals, async ({ services, session }) =>
      toSinglePage(await listPhoneReveals(services.db, session.user.id)),
    ),

    defineRoute(insightEndpoints.listHeldXp, async ({ services, session }) =>
      toSinglePage(listHeldXp(await loadCandidate(services.db, session.user.id))),
    ),
  ],

  jobs: [deleteExpiredViewsJob],

  async exportUserData(services, user) {
    if (user.role !== 'seeker') return {};
    return { cv_views: await listDailyViews(services, await loadCandidate(services.db, user.id)) };
  },
};
