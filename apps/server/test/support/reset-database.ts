import type { XpRules } from '@onhand/core/cv/xp';
import { sql } from 'kysely';
import type { Database } from '../../src/db/database';
import { updateXpRules } from '../../src/features/xp/rules';

const REFERENCE_TABLES = ['sectors', 'activities', 'cities', 'xp_rules'];

export async function resetDatabase(db: Database, defaultXpRules: XpRules) {
  await deleteUserData(db);
  await updateXpRules(db, defaultXpRules);
}

/** One statement, so foreign keys are checked at its end. TRUNCATE is far slower on tiny tables. */
async function deleteUserData(db: Database) {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%'`.execute(db);
  const deletions = rows
    .filter(({ name }) => !REFERENCE_TABLES.includes(name))
    .map(({ name }) => sql`${sql.id(`deleted_${name}`)} as (delete from ${sql.table(name)})`);
  await sql`with ${sql.join(deletions)} select`.execute(db);
  await sql`
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`.execute(db);
}
