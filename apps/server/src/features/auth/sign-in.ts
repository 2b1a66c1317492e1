import type { User } from '@onhand/core/contract/account';
import type { Role } from '@onhand/core/contract/endpoint';
import type { DeviceDescription } from '@onhand/core/contract/security';
import type { Locale } from '@onhand/core/locale';
import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import type { Services } from '../../lib/services';
import { recordLegalAcceptance } from '../legal/record-acceptance';
import { type CodeAttempt, redeemCode } from './codes';
import { inheritRateLimits, inheritReports } from './linked-emails';
import { createSession } from './sessions';
import { checkEmailNotSuspended, isAnyUserSuspended } from './suspensions';
import { createUser, findUserByEmail } from './users';

interface SignInAttempt extends CodeAttempt {
  role?: Role;
  locale: Locale;
  device?: DeviceDescription;
}

async function signUpUser(
  context: TransactionContext,
  { email, role, locale }: SignInAttempt,
): Promise<User> {
  if (!role) {
    await checkEmailNotSuspended(context, email);
    throw new ApiError('role_required');
  }
  const user = await createUser(context, { email, role, locale });
  await recordLegalAcceptance(context, user);
  await inheritRateLimits(context, user);
  await inheritReports(context, user);
  // After the reports' row locks, so that a concurrent suspension is seen here or reaches `user`.
  await checkEmailNotSuspended(context, email);
  return user;
}

export function signInWithCode(
  services: Services,
  attempt: SignInAttempt,
): Promise<{ token: string; user: User }> {
  return redeemCode(services, attempt, async (context) => {
    const { db } = context;
    const user = (await findUserByEmail(db, attempt.email)) ?? (await signUpUser(context, attempt));
    // After the user's row lock, so that a concurrent suspension is seen here or ends this session.
    if (await isAnyUserSuspended(db, [user.id])) throw new ApiError('account_suspended');
    return { token: await createSession(context, user.id, attempt.device), user };
  });
}
