import { addMilliseconds, DAY_MS } from '@onhand/core/durations';
import type { Insertable } from 'kysely';
import type { Tables } from '../../../db/tables';
import type { TransactionContext } from '../../../db/transaction';
import type { Job } from '../../../lib/jobs';
import type { Services } from '../../../lib/services';

export const AUDIT_RETENTION_DAYS = 365;

interface AuditContext extends Pick<Services, 'db'>, Pick<TransactionContext, 'now'> {
  /** Absent for an operator command. */
  staff?: { email: string };
}

export async function recordAuditEntry(
  { db, now, staff }: AuditContext,
  entry: Pick<Insertable<Tables['audit_entries']>, 'action' | 'user_id' | 'report_id' | 'details'>,
): Promise<void> {
  await db
    .insertInto('audit_entries')
    .values({ ...entry, staff_email: staff?.email, created_at: now })
    .execute();
}

export const deleteExpiredAuditEntriesJob: Job = {
  name: 'delete_expired_audit_entries',
  schedule: '45 3 * * *',
  async run({ db, clock }) {
    const cutoff = addMilliseconds(clock.now(), -AUDIT_RETENTION_DAYS * DAY_MS);
    await db.deleteFrom('audit_entries').where('created_at', '<=', cutoff).execute();
  },
};
