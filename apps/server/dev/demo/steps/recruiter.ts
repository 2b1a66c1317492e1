import { runTransaction } from '../../../src/db/transaction';
import { createUser, findUserByEmail } from '../../../src/features/auth/users';
import { saveRecruiterProfile } from '../../../src/features/recruiters/profiles';
import { DEMO_PROFILES_BY_EMAIL } from '../content/conversations';
import type { SeedContext } from '../seed-step';

export async function seedRecruiters({ services }: SeedContext): Promise<void> {
  for (const [email, profile] of Object.entries(DEMO_PROFILES_BY_EMAIL)) {
    if (await findUserByEmail(services.db, email)) continue;
    await runTransaction(services, async (context) => {
      const { id } = await createUser(context, { email, role: 'recruiter', locale: 'en' });
      await saveRecruiterProfile(context, id, profile);
    });
  }
}
