import type { Updateable } from 'kysely';
import type { Tables } from '../../db/tables';
import type { Transaction } from '../../db/transaction';

export async function updateCandidateRow(
  db: Transaction,
  candidateId: string,
  columns: Updateable<Tables['candidates']>,
): Promise<void> {
  await db.updateTable('candidates').set(columns).where('user_id', '=', candidateId).execute();
}
