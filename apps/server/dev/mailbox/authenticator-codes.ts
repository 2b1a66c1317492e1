import { isAnyOf } from '../../src/db/bulk';
import { decryptTotp } from '../../src/features/staff/accounts/totp';
import type { Services } from '../../src/lib/services';
import { DEMO_STAFF } from '../demo/demo-accounts';

export interface AuthenticatorCode {
  email: string;
  code: string;
}

/** Returns what the demo staff's authenticator apps would show now. */
export async function listAuthenticatorCodes({
  db,
  config,
  clock,
}: Services): Promise<AuthenticatorCode[]> {
  const emails = Object.values(DEMO_STAFF).map(({ email }) => email);
  const members = await db
    .selectFrom('staff_members')
    .selectAll()
    .where(isAnyOf('email', emails))
    .orderBy('email')
    .execute();
  return Promise.all(
    members.map(async (member) => {
      const totp = await decryptTotp(config, member);
      return { email: member.email, code: totp.generate({ timestamp: clock.now().getTime() }) };
    }),
  );
}
