import DataLoader from 'dataloader';
import { type RawBuilder, sql } from 'kysely';
import { createPerDatabaseCache, type Database } from '../../db/database';
import type { SearchArea } from './search';

/**
 * Gives a new version to each stack that `changedStacks` selects by `activity_id` and `city_id`.
 * Every write to `stack_entries` or `stack_counts` must commit with it. Versions are random, so none
 * is issued again after a restore or a failover. Key order keeps concurrent upserts from deadlocking.
 */
export function renewVersions(changedStacks: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    insert into stack_versions (activity_id, city_id)
    select distinct activity_id, city_id from (${changedStacks}) as changed
    order by activity_id, city_id
    on conflict (activity_id, city_id) do update set version = excluded.version`;
}

async function selectAreaVersions(db: Database, areas: readonly SearchArea[]): Promise<number[]> {
  const records = areas.map((area) => ({ activity_id: area.activityId, city_ids: area.cityIds }));
  const { rows } = await sql<{ version: number }>`
    select (
      select coalesce(bit_xor(version), 0) from stack_versions
      where activity_id = area.activity_id and city_id = any(area.city_ids)
    ) # (extract(epoch from pg_postmaster_start_time()) * 1000)::bigint as version
    from json_to_recordset(${JSON.stringify(records)})
      as area (activity_id integer, city_ids integer[])`.execute(db);
  return rows.map((row) => row.version);
}

const getVersionLoader = createPerDatabaseCache((db) => {
  const loader: DataLoader<SearchArea, number, string> = new DataLoader(
    (areas) => {
      // A later request must not share this statement, which may miss a commit that precedes it.
      loader.clearAll();
      return selectAreaVersions(db, areas);
    },
    {
      cacheKeyFn: ({ activityId, center, cityIds }) =>
        `${activityId}:${center.id}:${cityIds.length}`,
      batchScheduleFn: setImmediate,
    },
  );
  return loader;
});

/**
 * Returns a number that changes with every commit that alters an entry in `area`, and with
 * PostgreSQL's start time, because a failover can lose commits and so restore an earlier version.
 * The requests that arrive in one turn of the event loop share a statement.
 */
export function readAreaVersion(db: Database, area: SearchArea): Promise<number> {
  return getVersionLoader(db).load(area);
}
