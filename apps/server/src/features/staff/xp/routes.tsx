import { XP_RULE_KEYS } from '@onhand/core/cv/xp';
import * as z from 'zod';
import { findRecalculation, queueRecalculation, retuneXpRules } from '../../xp/recalculate-all';
import { loadXpRules } from '../../xp/rules';
import { recordAuditEntry } from '../audit/audit-log';
import { createPointsSchema } from '../http/input-schemas';
import { defineAction, definePage } from '../http/staff-route';
import { PATHS } from '../paths';
import { RulesPage } from './rules-page';

const rulesPage = definePage({
  path: PATHS.xpRules,
  role: 'admin',
  inputSchema: z.object({}),
  render: async ({ db }) => (
    <RulesPage rules={await loadXpRules(db)} recalculation={await findRecalculation(db)} />
  ),
});

export const xpRoutes = [
  rulesPage,

  defineAction({
    path: PATHS.xpRules,
    role: 'admin',
    formPage: rulesPage,
    inputSchema: z.record(z.enum(XP_RULE_KEYS), createPointsSchema(0)),
    async run(context, rules) {
      const details = await retuneXpRules(context.db, rules);
      await queueRecalculation(context.db, context.now);
      await recordAuditEntry(context, { action: 'xp.rules_changed', details });
      return PATHS.xpRules;
    },
  }),
];
