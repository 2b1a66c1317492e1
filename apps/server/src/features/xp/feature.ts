import { stackEndpoints } from '@onhand/core/contract/stack';
import { xpEndpoints } from '@onhand/core/contract/xp';
import { XP_RULE_KEYS } from '@onhand/core/cv/xp';
import { defineRoute } from '../../http/route';
import { toSinglePage } from '../../lib/cursor';
import type { Feature } from '../../lib/feature';
import { listNextSteps } from './next-steps';
import { recalculateXpJob } from './recalculate-all';
import { loadXpRules } from './rules';

export const xpFeature: Feature = {
  routes: [
    defineRoute(xpEndpoints.listXpRules, async ({ services }) => {
      const rules = await loadXpRules(services.db);
      return toSinglePage(XP_RULE_KEYS.map((key) => ({ key, points: rules[key] })));
    }),
    defineRoute(stackEndpoints.listNextSteps, async ({ services, session }) =>
      toSinglePage(await listNextSteps(services, session.user.id)),
    ),
  ],

  jobs: [recalculateXpJob],

  async exportUserData({ db }, user) {
    const xpEvents = await db
      .selectFrom('xp_events')
      .select(['reason', 'key', 'points', 'created_at'])
      .where('candidate_id', '=', user.id)
      .orderBy('created_at')
      .execute();
    return { xp_events: xpEvents };
  },
};
