import { addMilliseconds, DAY_MS } from '@onhand/core/durations';
import { runTransaction } from '../../../src/db/transaction';
import { findUserByEmail } from '../../../src/features/auth/users';
import {
  findVerificationRequest,
  requestVerification,
} from '../../../src/features/verification/requests';
import { DEMO_EMAILS } from '../demo-accounts';
import type { SeedContext } from '../seed-step';

/** The number is made up, with a valid checksum. */
const EVIDENCE = { company_number: '000000034', website: 'https://comptoir-vert.example.com/' };
const VERIFICATION_AGE_MS = 30 * DAY_MS;

/** Approves the request directly, because a staff decision would also send a notification. */
export async function seedVerifiedBusiness({ services }: SeedContext): Promise<void> {
  const user = await findUserByEmail(services.db, DEMO_EMAILS.recruiter);
  if (!user || (await findVerificationRequest(services.db, user.id))) return;

  await runTransaction(services, async (context) => {
    const now = addMilliseconds(context.now, -VERIFICATION_AGE_MS);
    await requestVerification({ ...context, now }, user, EVIDENCE);
    await context.db
      .updateTable('verification_requests')
      .set({ status: 'approved' })
      .where('recruiter_id', '=', user.id)
      .execute();
    await context.db
      .updateTable('recruiter_profiles')
      .set({ verified_at: now })
      .where('user_id', '=', user.id)
      .execute();
  });
}
