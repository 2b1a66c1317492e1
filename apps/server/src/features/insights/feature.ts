import { insightEndpoints } from '@onhand/core/contract/insight';
import { defineRoute } from '../../http/route';
import type { Feature } from '../../lib/feature';
import { loadCandidate } from '../candidates/load-candidates';
import { deleteExpiredViewsJob, listDailyViews } from './cv-views';
import { listHeldXp } from './held-xp';
import { listPhoneReveals } from './phone-reveals';

export const insightsFeature: Feature = {
  routes: [
    defineRoute(insightEndpoints.listDailyViews, async ({ services, session }) => ({
      items: await listDailyViews(services, await loadCandidate(services.db, session.user.id)),
      next_cursor: null,
    })),

    defineRoute(insightEndpoints.listPhoneReveals, async ({ services, session }) => ({
      items: await listPhoneReveals(services.db, session.user.id),
      next_cursor: null,
    })),

    defineRoute(insightEndpoints.listHeldXp, async ({ services, session }) => ({
      items: listHeldXp(await loadCandidate(services.db, session.user.id)),
      next_cursor: null,
    })),
  ],

  jobs: [deleteExpiredViewsJob],

  async exportUserData(services, user) {
    if (user.role !== 'seeker') return {};
    return { cv_views: await listDailyViews(services, await loadCandidate(services.db, user.id)) };
  },
};
