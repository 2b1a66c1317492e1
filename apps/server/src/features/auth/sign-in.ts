import type { User } from '@onhand/core/contract/account';
import type { Role } from '@onhand/core/contract/endpoint';
import type { DeviceDescription } from '@onhand/core/contract/security';
import type { Locale } from '@onhand/core/locale';
import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import type { Services } from '../../lib/services';
import { recordLegalAcceptance } from '../legal/record-acceptance';
import { type CodeAttempt, redeemCode } from './codes';
import { createSession } from './sessions';
import { checkEmailNotSuspended, linkReportsByEmail } from './suspensions';
import { createUser, findUserByEmail } from './users';

interface SignInAttempt extends CodeAttempt {
  role?: Role;
  locale: Locale;
  device?: DeviceDescription;
}

async function signUpUser(
  context: TransactionContext,
  account: Pick<User, 'email' | 'role' | 'locale'>,
): Promise<User> {
  const user = await createUser(context, account);
  await recordLegalAcceptance(context, user);
  await linkReportsByEmail(context, user);
  return user;
}

export function signInWithCode(
  services: Services,
  attempt: SignInAttempt,
): Promise<{ token: string; user: User }> {
  const { email, role, locale, device } = attempt;
  return redeemCode(services, attempt, async (context) => {
    let user = await findUserByEmail(context.db, email);
    if (!user && role) user = await signUpUser(context, { email, role, locale });
    // After the row locks above, so that a concurrent suspension is seen here or ends this session.
    await checkEmailNotSuspended(context, email);
    if (!user) throw new ApiError('role_required');
    return { token: await createSession(context, user.id, device), user };
  });
}
