import { toXpRules, XP_RULE_KEYS, type XpRules } from '@onhand/core/cv/xp';
import type { Database } from '../../db/database';

export async function loadXpRules(db: Database): Promise<XpRules> {
  return toXpRules(await db.selectFrom('xp_rules').selectAll().execute());
}

/** Stored XP keeps its old value until every CV is recalculated. */
export async function updateXpRules(db: Database, changes: Partial<XpRules>): Promise<void> {
  const rows = XP_RULE_KEYS.flatMap((key) => {
    const points = changes[key];
    return points === undefined ? [] : [{ key, points }];
  });
  if (rows.length === 0) return;
  await db
    .insertInto('xp_rules')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((builder) => ({ points: builder.ref('excluded.points') })),
    )
    .execute();
}
