import { uuidSchema } from '@onhand/core/validation/primitives';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { DEFAULT_PAGE_SIZE } from '../../../db/keyset-page';
import { selectUserSummaries, type UserSummary } from './user-details';

/** Matches an id, or the start of an email or a name. An empty `text` lists the newest accounts. */
export function searchUsers(db: Database, text: string): Promise<UserSummary[]> {
  const users = selectUserSummaries(db).limit(DEFAULT_PAGE_SIZE);
  if (text === '') return users.orderBy('created_at', 'desc').execute();
  if (uuidSchema.safeParse(text).success) return users.where('id', '=', text).execute();

  // Each key is the expression of an index, and each branch reads one page of it at most.
  const foldedText = sql`fold_name(${text})`;
  const branches = [
    { source: sql`id from users`, key: sql`email`, prefix: text.toLowerCase() },
    { source: sql`user_id from candidates`, key: sql`fold_name(first_name)`, prefix: foldedText },
    {
      source: sql`user_id from recruiter_profiles`,
      key: sql`fold_name(company_name)`,
      prefix: foldedText,
    },
  ].map(
    ({ source, key, prefix }) => sql`(
      select ${source} where starts_with(${key} collate "C", ${prefix})
      order by ${key} collate "C" limit ${DEFAULT_PAGE_SIZE}
    )`,
  );
  return users
    .where(sql<boolean>`id in (${sql.join(branches, sql` union `)})`)
    .orderBy('name')
    .execute();
}
