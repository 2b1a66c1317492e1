import type { User } from '@onhand/core/contract/account';
import { HOUR_MS } from '@onhand/core/durations';
import { runTransaction, type TransactionContext } from '../../db/transaction';
import type { Feature } from '../../lib/feature';
import type { Services } from '../../lib/services';
import { lockUsersExclusively } from '../auth/user-locks';
import { consumeRateLimits, type RateLimit } from '../rate-limits/rate-limits';

const EXPORT_LIMIT: RateLimit = { name: 'account_exports', maxCount: 10, windowMs: HOUR_MS };

export async function exportAccount(
  services: Services,
  features: Feature[],
  user: User,
): Promise<Record<string, unknown>> {
  await runTransaction(services, (context) =>
    consumeRateLimits(context, [{ limit: EXPORT_LIMIT, subject: [user.email] }]),
  );
  const accountExport = { exported_at: services.clock.now(), user };
  for (const feature of features) {
    Object.assign(accountExport, await feature.exportUserData?.(services, user));
  }
  return accountExport;
}

export function deleteAccount(services: Services, features: Feature[], user: User): Promise<void> {
  return runTransaction(services, async (context) => {
    await lockUsersExclusively(context.db, user.id);
    await eraseAccount(context, features, user);
  });
}

/** `user` must be locked exclusively. */
export async function eraseAccount(
  context: TransactionContext,
  features: Feature[],
  user: User,
): Promise<void> {
  for (const feature of features) {
    await feature.eraseUserData?.(context, user);
  }
  await context.db.deleteFrom('users').where('id', '=', user.id).execute();
}
