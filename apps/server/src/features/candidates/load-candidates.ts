import type { AvailabilityException } from '@onhand/core/contract/availability';
import { CV_SECTIONS, type CvContent } from '@onhand/core/cv/content';
import { fromCents } from '@onhand/core/cv/salary';
import { type RawBuilder, sql } from 'kysely';
import { isAnyOf } from '../../db/bulk';
import type { Database } from '../../db/database';
import type { CvListTables } from '../../db/tables/candidates';
import type { XpEvent } from '../../db/tables/ranking';
import type { Transaction } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import type { Candidate } from './candidate';

const INITIAL_REVISIONS = Object.fromEntries(
  CV_SECTIONS.map((section) => [section, 0]),
) as Candidate['revisions'];

function selectList<Field extends keyof CvContent>(
  table: keyof CvListTables,
  item: RawBuilder<unknown>,
): RawBuilder<CvContent[Field]> {
  return sql`(
    select coalesce(json_agg(${item} order by position), '[]')
    from ${sql.table(table)} where candidate_id = candidates.user_id
  )`;
}

export const XP_EVENTS_SUBQUERY = sql<XpEvent[]>`(
  select coalesce(json_agg(event), '[]') from (
    select reason, key, award_count, points from xp_events where candidate_id = candidates.user_id
  ) as event
)`;

const CHILD_COLUMNS = [
  selectList<'activity_ids'>('candidate_activities', sql`activity_id`).as('activity_ids'),
  selectList<'city_ids'>('candidate_locations', sql`city_id`).as('city_ids'),
  selectList<'contract_types'>('contract_preferences', sql`type`).as('contract_types'),
  selectList<'skills'>('skills', sql`label`).as('skills'),
  selectList<'experiences'>(
    'experiences',
    sql`json_build_object(
      'id', id, 'title', title, 'employer', employer, 'description', description,
      'start_month', to_char(start_month, 'YYYY-MM'), 'end_month', to_char(end_month, 'YYYY-MM'))`,
  ).as('experiences'),
  selectList<'education'>(
    'educations',
    sql`json_build_object('id', id, 'title', title, 'school', school, 'year', year)`,
  ).as('education'),
  selectList<'slots'>(
    'availability_slots',
    sql`json_build_object(
      'id', id, 'weekday', weekday, 'ends_next_day', ends_next_day,
      'start_time', to_char(start_time, 'HH24:MI'), 'end_time', to_char(end_time, 'HH24:MI'))`,
  ).as('slots'),
  sql<AvailabilityException[]>`(
    select coalesce(json_agg(json_build_object(
      'id', id, 'kind', kind, 'date', date,
      'start_time', to_char(start_time, 'HH24:MI'), 'end_time', to_char(end_time, 'HH24:MI')
    ) order by date, start_time nulls first, id), '[]')
    from availability_exceptions where candidate_id = candidates.user_id
  )`.as('exceptions'),
  sql<[startsAt: string, endsAt: string][]>`(
    select coalesce(json_agg(json_build_array(starts_at, ends_at) order by starts_at), '[]')
    from bookings where candidate_id = candidates.user_id
  )`.as('bookings'),
  XP_EVENTS_SUBQUERY.as('xp_events'),
  sql<boolean>`exists (select from suspensions where user_id = candidates.user_id)`.as(
    'is_suspended',
  ),
] as const;

/** Loads whole CVs in one statement, so each is a consistent snapshot. */
export async function loadCandidates(db: Database, candidateIds: string[]): Promise<Candidate[]> {
  const rows = await db
    .selectFrom('candidates')
    .selectAll()
    .select(CHILD_COLUMNS)
    .where(isAnyOf('user_id', candidateIds))
    .execute();

  return rows.map((row) => ({
    id: row.user_id,
    content: {
      first_name: row.first_name,
      phone: row.phone,
      allow_phone: row.allow_phone,
      activity_ids: row.activity_ids,
      city_ids: row.city_ids,
      contract_types: row.contract_types,
      salary_amount: row.salary_cents === null ? null : fromCents(row.salary_cents),
      salary_period: row.salary_period,
      skills: row.skills,
      experiences: row.experiences,
      education: row.education,
      motivation: row.motivation,
      slots: row.slots,
    },
    photoId: row.photo_id,
    isAvailable: row.is_available,
    isSuspended: row.is_suspended,
    isOffForIdleness: row.is_off_for_idleness,
    exceptions: row.exceptions,
    bookings: row.bookings.map(([startsAt, endsAt]) => ({
      startsAt: new Date(startsAt),
      endsAt: new Date(endsAt),
    })),
    lastActiveAt: row.last_active_at,
    xp: row.xp,
    completionPct: row.completion_pct,
    xpEvents: row.xp_events,
    streak: { dayCount: row.streak_day_count, lastDate: row.streak_last_date },
    revisions: { ...INITIAL_REVISIONS, ...row.section_revisions },
  }));
}

export async function loadCandidate(db: Database, candidateId: string): Promise<Candidate> {
  const [candidate] = await loadCandidates(db, [candidateId]);
  if (!candidate) throw new ApiError('not_found');
  return candidate;
}

/**
 * Every write to a CV starts here. Without the lock, a save that races the availability switch
 * could leave a switched-off candidate in a stack. Id order keeps batches from deadlocking.
 */
export async function lockCandidates(db: Transaction, candidateIds: string[]): Promise<void> {
  await db
    .selectFrom('candidates')
    .select('user_id')
    .where(isAnyOf('user_id', candidateIds))
    .orderBy('user_id')
    .forNoKeyUpdate()
    .execute();
}
