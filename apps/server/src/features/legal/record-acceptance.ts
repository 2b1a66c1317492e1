import { createHash } from 'node:crypto';
import type { User } from '@onhand/core/contract/account';
import { MINIMUM_AGE } from '@onhand/core/contract/legal';
import type { TransactionContext } from '../../db/transaction';
import { readLegalText } from './read-legal-text';

/** Stores each version's texts once, because the operator may replace the files later. */
export async function recordLegalAcceptance(
  { db, config, now }: TransactionContext,
  user: User,
): Promise<void> {
  const terms = await readLegalText(config, 'terms', user.locale);
  const privacy = await readLegalText(config, 'privacy', user.locale);
  const version = createHash('sha256').update(terms).update(privacy).digest('hex');
  await db
    .insertInto('legal_versions')
    .values({ version, terms, privacy })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .insertInto('legal_acceptances')
    .values({ user_id: user.id, version, minimum_age: MINIMUM_AGE, accepted_at: now })
    .execute();
}
