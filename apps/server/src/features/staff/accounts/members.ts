import { addMilliseconds, HOUR_MS } from '@onhand/core/durations';
import { sql } from 'kysely';
import type { CompleteRow } from '../../../db/bulk';
import type { Database } from '../../../db/database';
import type { TransactionContext } from '../../../db/transaction';
import type { Config } from '../../../lib/config';
import { OperatorError } from '../../../lib/operator-error';
import { recordAuditEntry } from '../audit/audit-log';
import { buildUrl, PATHS } from '../paths';
import { generateToken, hashToken } from './tokens';
import { generateEncryptedSecret } from './totp';

export const ENROLLMENT_LIFETIME_HOURS = 48;

export type StaffMember = Pick<CompleteRow<'staff_members'>, 'email' | 'name' | 'role'>;

export interface OperatorContext extends Pick<TransactionContext, 'db' | 'now'> {
  config: Pick<Config, 'publicUrl' | 'sessionSecret'>;
}

interface Enrollment {
  /** Never mailed: a stolen mailbox must not yield the second factor too. */
  url: string;
  columns: Omit<CompleteRow<'staff_members'>, 'id' | keyof StaffMember>;
}

async function createEnrollment({ config, now }: OperatorContext): Promise<Enrollment> {
  const token = generateToken();
  return {
    url: config.publicUrl + buildUrl(PATHS.enrollment, { token }),
    columns: {
      encrypted_totp_secret: await generateEncryptedSecret(config),
      last_totp_counter: 0,
      enrollment_token_hash: hashToken(config, token),
      enrollment_expires_at: addMilliseconds(now, ENROLLMENT_LIFETIME_HOURS * HOUR_MS),
    },
  };
}

function createUnknownEmailError(email: string): OperatorError {
  return new OperatorError(`No staff member has the email ${email}.`);
}

/** Returns the enrolment URL. */
export async function addStaffMember(
  context: OperatorContext,
  member: StaffMember,
): Promise<string> {
  const { url, columns } = await createEnrollment(context);
  await context.db
    .insertInto('staff_members')
    .values({ ...member, ...columns })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new OperatorError(`${member.email} is already a staff member.`));
  await recordAuditEntry(context, {
    action: 'staff.added',
    details: `${member.email} (${member.role})`,
  });
  return url;
}

/** Returns the new enrolment URL. */
export async function resetStaffMember(context: OperatorContext, email: string): Promise<string> {
  const { url, columns } = await createEnrollment(context);
  const { id } = await context.db
    .updateTable('staff_members')
    .set(columns)
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirstOrThrow(() => createUnknownEmailError(email));
  await context.db.deleteFrom('staff_sessions').where('staff_id', '=', id).execute();
  await recordAuditEntry(context, { action: 'staff.reset', details: email });
  return url;
}

export async function removeStaffMember(context: OperatorContext, email: string): Promise<void> {
  await context.db
    .deleteFrom('staff_members')
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirstOrThrow(() => createUnknownEmailError(email));
  await recordAuditEntry(context, { action: 'staff.removed', details: email });
}

export function listStaffMembers(db: Database): Promise<(StaffMember & { isEnrolled: boolean })[]> {
  return db
    .selectFrom('staff_members')
    .select(['email', 'name', 'role', sql<boolean>`enrollment_token_hash is null`.as('isEnrolled')])
    .orderBy('email')
    .execute();
}
