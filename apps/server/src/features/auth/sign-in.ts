import type { User } from '@onhand/core/contract/account';
import type { Role } from '@onhand/core/contract/endpoint';
import type { Locale } from '@onhand/core/locale';
import { ApiError } from '../../lib/api-error';
import type { Services } from '../../lib/services';
import { type CodeAttempt, redeemCode } from './codes';
import { createSession } from './sessions';
import { createUser, findUserByEmail } from './users';

interface SignInAttempt extends CodeAttempt {
  role?: Role;
  locale: Locale;
}

export function signInWithCode(
  services: Services,
  attempt: SignInAttempt,
): Promise<{ token: string; user: User }> {
  const { email, role, locale } = attempt;
  return redeemCode(services, attempt, async (context) => {
    let user = await findUserByEmail(context.db, email);
    if (!user) {
      if (!role) throw new ApiError('role_required');
      user = await createUser(context, { email, role, locale });
    }
    return { token: await createSession(context, user.id), user };
  });
}
