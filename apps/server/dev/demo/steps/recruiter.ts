import { runTransaction } from '../../../src/db/transaction';
import { createUser, findUserByEmail } from '../../../src/features/auth/users';
import { DEMO_EMAILS } from '../demo-accounts';
import type { SeedContext } from '../seed-step';

export async function seedRecruiter({ services }: SeedContext): Promise<void> {
  const email = DEMO_EMAILS.recruiter;
  if (await findUserByEmail(services.db, email)) return;
  await runTransaction(services, async (context) => {
    await createUser(context, { email, role: 'recruiter', locale: 'en' });
  });
}
