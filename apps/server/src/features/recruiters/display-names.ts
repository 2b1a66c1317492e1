import { isAnyOf } from '../../db/bulk';
import type { Database } from '../../db/database';
import { maskContactDetails } from '../candidates/mask-contact-details';

/** Maps each existing user to the name that others see: a company name or a first name. */
export async function loadDisplayNames(
  db: Database,
  userIds: string[],
): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('users')
    .leftJoin('recruiter_profiles', 'recruiter_profiles.user_id', 'users.id')
    .leftJoin('candidates', 'candidates.user_id', 'users.id')
    .select(['users.id', 'company_name', 'first_name'])
    .where(isAnyOf('users.id', userIds))
    .execute();
  return new Map(
    rows.map((row) => [row.id, row.company_name ?? maskContactDetails(row.first_name ?? '')]),
  );
}
