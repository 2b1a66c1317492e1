import { runTransaction } from '../../../src/db/transaction';
import { addStaffMember, listStaffMembers } from '../../../src/features/staff/accounts/members';
import { DEMO_STAFF } from '../demo-accounts';
import type { SeedContext } from '../seed-step';

/** Each member gets a random secret, and the mailbox page acts as their authenticator. */
export async function seedStaff({ services }: SeedContext): Promise<void> {
  const storedMembers = await listStaffMembers(services.db);
  for (const member of Object.values(DEMO_STAFF)) {
    if (storedMembers.some(({ email }) => email === member.email)) continue;
    await runTransaction(services, async (context) => {
      await addStaffMember(context, member);
      await context.db
        .updateTable('staff_members')
        .set({ enrollment_token_hash: null })
        .where('email', '=', member.email)
        .execute();
    });
  }
}
