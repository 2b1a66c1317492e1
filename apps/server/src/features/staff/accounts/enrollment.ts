import type { CompleteRow } from '../../../db/bulk';
import type { TransactionContext } from '../../../db/transaction';
import { ApiError } from '../../../lib/api-error';
import type { Services } from '../../../lib/services';
import { recordAuditEntry } from '../audit/audit-log';
import { hashToken } from './tokens';
import { consumeTotpCode } from './totp';

/** Throws `not_found` for a `token` that is unknown, used or expired. */
export function loadEnrollingMember(
  { db, config, clock }: Services,
  token: string,
): Promise<CompleteRow<'staff_members'>> {
  return db
    .selectFrom('staff_members')
    .selectAll()
    .where('enrollment_token_hash', '=', hashToken(config, token))
    .where('enrollment_expires_at', '>', clock.now())
    .forUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}

export async function completeEnrollment(
  context: TransactionContext,
  token: string,
  totpCode: string,
): Promise<void> {
  const member = await loadEnrollingMember(context, token);
  if (!(await consumeTotpCode(context, member, totpCode))) throw new ApiError('invalid_code');
  await context.db
    .updateTable('staff_members')
    .set({ enrollment_token_hash: null })
    .where('id', '=', member.id)
    .execute();
  await recordAuditEntry({ ...context, staff: member }, { action: 'staff.enrolled' });
}
