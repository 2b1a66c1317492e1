import type { User } from '@onhand/core/contract/account';
import type { Role } from '@onhand/core/contract/endpoint';
import type { Locale } from '@onhand/core/locale';
import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import { hashEmail } from '../../lib/keyed-hash';
import type { Services } from '../../lib/services';
import { type CodeAttempt, redeemCode } from './codes';
import { createSession } from './sessions';
import { checkEmailNotSuspended } from './suspensions';
import { createUser, findUserByEmail } from './users';

interface SignInAttempt extends CodeAttempt {
  role?: Role;
  locale: Locale;
}

/** Reports against a deleted account follow its email, so that a suspension reaches the new one. */
async function signUpUser(
  context: TransactionContext,
  account: Pick<User, 'email' | 'role' | 'locale'>,
): Promise<User> {
  const user = await createUser(context, account);
  await context.db
    .updateTable('reports')
    .set({ author_id: user.id })
    .where('author_id', 'is', null)
    .where('author_email_hash', '=', hashEmail(context.config, user.email))
    .execute();
  return user;
}

export function signInWithCode(
  services: Services,
  attempt: SignInAttempt,
): Promise<{ token: string; user: User }> {
  const { email, role, locale } = attempt;
  return redeemCode(services, attempt, async (context) => {
    let user = await findUserByEmail(context.db, email);
    if (!user && role) user = await signUpUser(context, { email, role, locale });
    // After the row locks above, so that a concurrent suspension is seen here or ends this session.
    await checkEmailNotSuspended(context, email);
    if (!user) throw new ApiError('role_required');
    return { token: await createSession(context, user.id), user };
  });
}
