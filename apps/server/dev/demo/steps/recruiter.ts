import { runTransaction } from '../../../src/db/transaction';
import { createUser, findUserByEmail } from '../../../src/features/auth/users';
import { saveRecruiterProfile } from '../../../src/features/recruiters/profiles';
import { DEMO_EMAILS, DEMO_RECRUITER_PROFILE } from '../demo-accounts';
import type { SeedContext } from '../seed-step';

export async function seedRecruiter({ services }: SeedContext): Promise<void> {
  const email = DEMO_EMAILS.recruiter;
  if (await findUserByEmail(services.db, email)) return;
  await runTransaction(services, async (context) => {
    const { id } = await createUser(context, { email, role: 'recruiter', locale: 'en' });
    await saveRecruiterProfile(context, id, DEMO_RECRUITER_PROFILE);
  });
}
