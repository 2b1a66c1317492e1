import type { XpRules } from '@onhand/core/cv/xp';
import { type CompiledQuery, sql } from 'kysely';
import type { Database } from '../../src/db/database';
import { updateXpRules } from '../../src/features/xp/rules';

const REFERENCE_TABLES = ['sectors', 'activities', 'cities', 'xp_rules'];

const deletionsByDatabase = new WeakMap<Database, CompiledQuery>();

export async function resetDatabase(db: Database, defaultXpRules: XpRules) {
  const deletion = deletionsByDatabase.get(db) ?? (await compileUserDataDeletion(db));
  deletionsByDatabase.set(db, deletion);
  await db.executeQuery(deletion);
  await sql`
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`.execute(db);
  await updateXpRules(db, defaultXpRules);
}

/** One statement, so foreign keys are checked at its end. TRUNCATE is far slower on tiny tables. */
async function compileUserDataDeletion(db: Database) {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%'`.execute(db);
  const deletions = rows
    .filter(({ name }) => !REFERENCE_TABLES.includes(name))
    .map(({ name }) => sql`${sql.id(`deleted_${name}`)} as (delete from ${sql.table(name)})`);
  // Only a statement with a parameter is prepared, which saves planning it before every test.
  return sql`with ${sql.join(deletions)} select where ${true}`.compile(db);
}
