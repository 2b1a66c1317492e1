import { findActivity } from '@onhand/core/catalog/activities';
import { findCity } from '@onhand/core/catalog/cities';
import type { CvSection, SectionContents } from '@onhand/core/cv/content';
import { toCents } from '@onhand/core/cv/salary';
import { sql } from 'kysely';
import { type CompleteRow, selectJsonRows } from '../../db/bulk';
import type { CvListTables } from '../../db/tables/candidates';
import type { Transaction } from '../../db/transaction';
import { createFieldError } from '../../lib/api-error';
import { updateCandidateRow } from '../candidates/update-candidate';

type SectionWriters = {
  [Section in CvSection]: (
    db: Transaction,
    candidateId: string,
    content: SectionContents[Section],
  ) => Promise<void>;
};

/** How each section maps to its tables. */
export const SECTION_WRITERS: SectionWriters = {
  identity: (db, id, { first_name, phone, allow_phone }) =>
    updateCandidateRow(db, id, { first_name, phone, allow_phone }),

  activities(db, id, { activity_ids }) {
    checkCatalogIds('activity_ids', activity_ids, findActivity);
    const rows = activity_ids.map((activity_id) => ({ activity_id }));
    return replaceList(db, id, 'candidate_activities', rows);
  },

  locations(db, id, { city_ids }) {
    checkCatalogIds('city_ids', city_ids, findCity);
    const rows = city_ids.map((city_id) => ({ city_id }));
    return replaceList(db, id, 'candidate_locations', rows);
  },

  contracts(db, id, { contract_types }) {
    const rows = contract_types.map((type) => ({ type }));
    return replaceList(db, id, 'contract_preferences', rows);
  },

  salary(db, id, { salary_amount, salary_period }) {
    const salary_cents = salary_amount === null ? null : toCents(salary_amount);
    return updateCandidateRow(db, id, { salary_cents, salary_period });
  },

  skills(db, id, { skills }) {
    const rows = skills.map((label) => ({ label }));
    return replaceList(db, id, 'skills', rows);
  },

  experiences(db, id, { experiences }) {
    const rows = experiences.map((experience) => ({
      ...experience,
      start_month: `${experience.start_month}-01`,
      end_month: experience.end_month && `${experience.end_month}-01`,
    }));
    return replaceList(db, id, 'experiences', rows);
  },

  education: (db, id, { education }) => replaceList(db, id, 'educations', education),

  motivation: (db, id, { motivation }) => updateCandidateRow(db, id, { motivation }),

  slots: (db, id, { slots }) => replaceList(db, id, 'availability_slots', slots),
};

function checkCatalogIds(field: string, ids: number[], findById: (id: number) => unknown): void {
  const unknownIndex = ids.findIndex((id) => findById(id) === undefined);
  if (unknownIndex !== -1) throw createFieldError(`${field}.${unknownIndex}`, 'unknown_id');
}

async function replaceList<Table extends keyof CvListTables>(
  db: Transaction,
  candidateId: string,
  table: Table,
  items: Omit<CvListTables[Table], 'candidate_id' | 'position'>[],
): Promise<void> {
  const rows = items.map((item, position) => ({ ...item, candidate_id: candidateId, position }));
  const newRows = selectJsonRows(table, rows as CompleteRow<Table>[]);
  await sql`delete from ${sql.table(table)} where candidate_id = ${candidateId}`.execute(db);
  await sql`insert into ${sql.table(table)} ${newRows}`.execute(db);
}
