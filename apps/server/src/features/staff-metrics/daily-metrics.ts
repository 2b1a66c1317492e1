import { MARKET } from '@onhand/core/catalog/market';
import { type RawBuilder, sql } from 'kysely';
import type { CompleteRow } from '../../db/bulk';
import type { Database } from '../../db/database';
import type { Metric } from '../../db/tables/staff';
import type { Services } from '../../lib/services';
import { getPastDate, OVERVIEW_DAY_COUNT } from './dates';

/** Replies and acceptances come late, so a day's figures are recomputed for this long. */
const REFRESHED_DAY_COUNT = 7;

/** Each query selects `date` and `value`, for the days from `firstDate` to `today`. */
function buildMetricQueries(firstDate: string, today: string): Record<Metric, RawBuilder<unknown>> {
  const creationDate = sql`(source.created_at at time zone ${MARKET.timeZone})::date`;
  const isRecent = sql`source.created_at >= ${firstDate}::timestamp at time zone ${MARKET.timeZone}`;
  return {
    sign_ups: sql`
      select ${creationDate} as date, count(*) as value
      from users as source where ${isRecent} group by date`,
    available_seekers: sql`
      select ${today}::date as date, count(*) as value
      from (select distinct candidate_id from stack_entries) as seekers`,
    first_reply_minutes: sql`
      select ${creationDate} as date, percentile_cont(0.5) within group (
        order by extract(epoch from reply.created_at - opening.created_at) / 60
      ) as value
      from conversations as source,
        lateral (
          select created_at from messages where conversation_id = source.id order by seq limit 1
        ) as opening,
        lateral (
          select created_at from messages
          where conversation_id = source.id and sender_role = 'seeker' order by seq limit 1
        ) as reply
      where source.kind = 'hire' and ${isRecent} group by date`,
    offers_filled: sql`
      select ${creationDate} as date, count(*) filter (where places <= (
        select count(*) from offer_invitations where offer_id = source.id and status = 'accepted'
      )) as value
      from offers as source where ${isRecent} group by date`,
  };
}

/** The overview reads only these totals, so its speed does not depend on the number of users. */
export async function refreshDailyMetrics({ db, clock }: Services): Promise<void> {
  const now = clock.now();
  const queries = buildMetricQueries(getPastDate(now, REFRESHED_DAY_COUNT), getPastDate(now, 0));
  for (const [metric, query] of Object.entries(queries)) {
    await sql`
      insert into daily_metrics (date, metric, value)
      select date, ${metric}, value from (${query}) as totals
      on conflict (date, metric) do update set value = excluded.value`.execute(db);
  }
}

export function listDailyMetrics(db: Database, now: Date): Promise<CompleteRow<'daily_metrics'>[]> {
  return db
    .selectFrom('daily_metrics')
    .selectAll()
    .where('date', '>', getPastDate(now, OVERVIEW_DAY_COUNT))
    .orderBy('date')
    .execute();
}
