import { stackEndpoints } from '@onhand/core/contract/stack';
import { xpEndpoints } from '@onhand/core/contract/xp';
import { XP_RULE_KEYS } from '@onhand/core/cv/xp';
import { defineRoute } from '../../http/route';
import type { Feature } from '../../lib/feature';
import { listNextSteps } from './next-steps';
import { recalculateXpJob } from './recalculate-all';
import { loadXpRules } from './rules';

export const xpFeature: Feature = {
  routes: [
    defineRoute(xpEndpoints.listXpRules, async ({ services }) => {
      const rules = await loadXpRules(services.db);
      return { items: XP_RULE_KEYS.map((key) => ({ key, points: rules[key] })), next_cursor: null };
    }),
    defineRoute(stackEndpoints.listNextSteps, async ({ services, session }) => ({
      items: await listNextSteps(services, session.user.id),
      next_cursor: null,
    })),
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
