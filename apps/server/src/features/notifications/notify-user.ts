import type { PushData } from '@onhand/core/contract/device';
import type { Locale } from '@onhand/core/locale';
import { sql } from 'kysely';
import { type CompleteRow, isAnyOf } from '../../db/bulk';
import type { TransactionContext } from '../../db/transaction';
import { hasActiveDevice } from './devices';
import { sendMailJob } from './mail-job';
import { type DeliveryJob, IS_NOTIFIABLE } from './pending-notifications';
import { sendPushJob } from './push-jobs';

/** The queue runs lower numbers first. */
const JOB_PRIORITIES = { normal: 0, low: 1 } as const;
type Priority = keyof typeof JOB_PRIORITIES;

/** `title` is also the subject of a mail. */
export type NotificationTexts = Record<Locale, { title: string; body: string }>;

export interface Notification {
  userId: string;
  /** The user who caused it. A block between the two, or deleting this account, cancels it. */
  senderId?: string | null;
  /** `push_or_mail` mails a user who has no device. */
  channel: 'push' | 'mail' | 'push_or_mail';
  texts: NotificationTexts;
  /** A mail links to `data.path`. */
  data: PushData;
}

type PendingRow = Omit<CompleteRow<'pending_notifications'>, 'id' | 'created_at'>;

/** Queues a notification in the user's language, unless they turned notifications off. */
export async function notifyUser(
  context: TransactionContext,
  notification: Notification,
): Promise<void> {
  await notifyUsers(context, [notification]);
}

/**
 * Like `notifyUser`, in three statements at most. Scheduled jobs pass the `low` priority, so that
 * their backlog never delays a message or an offer.
 */
export async function notifyUsers(
  context: TransactionContext,
  notifications: Notification[],
  priority: Priority = 'normal',
): Promise<{ mailedUserIds: string[] }> {
  const recipients = await loadRecipients(
    context,
    notifications.map(({ userId }) => userId),
  );
  const pushRows: PendingRow[] = [];
  const mailRows: PendingRow[] = [];
  for (const { userId, senderId = null, channel, texts, data } of notifications) {
    const recipient = recipients.get(userId);
    if (!recipient) continue;
    const row = { user_id: userId, sender_id: senderId, ...texts[recipient.locale], data };
    if (channel !== 'mail' && recipient.hasDevice) pushRows.push(row);
    else if (channel !== 'push') mailRows.push(row);
  }

  await queueDeliveries(context, sendPushJob, pushRows, priority);
  await queueDeliveries(context, sendMailJob, mailRows, priority);
  return { mailedUserIds: mailRows.map((row) => row.user_id) };
}

async function loadRecipients(
  context: TransactionContext,
  userIds: string[],
): Promise<Map<string, { locale: Locale; hasDevice: boolean }>> {
  if (userIds.length === 0) return new Map();
  const users = await context.db
    .selectFrom('users')
    .select(['id', 'locale', hasActiveDevice('users.id', context.now).as('hasDevice')])
    .where(isAnyOf('id', userIds))
    .where(IS_NOTIFIABLE)
    .execute();
  return new Map(users.map((user) => [user.id, user]));
}

async function queueDeliveries(
  { db, now }: TransactionContext,
  job: DeliveryJob,
  rows: PendingRow[],
  priority: Priority,
): Promise<void> {
  if (rows.length === 0) return;
  await sql`
    with inserted as (
      insert into pending_notifications (user_id, sender_id, title, body, data, created_at)
      select user_id, sender_id, title, body, data, ${now}
      from json_populate_recordset(null::pending_notifications, ${JSON.stringify(rows)})
      returning id
    ),
    batches as (
      select id, (row_number() over () - 1) / ${job.batchSize} as batch_index from inserted
    )
    select from graphile_worker.add_jobs(array(
      select json_populate_record(null::graphile_worker.job_spec, json_build_object(
        'identifier', ${job.name}::text,
        'payload', json_build_object('notificationIds', json_agg(id)),
        'run_at', ${now}::timestamptz,
        'max_attempts', ${job.maxAttempts}::integer,
        'priority', ${JOB_PRIORITIES[priority]}::integer
      )) from batches group by batch_index order by batch_index
    ))`.execute(db);
}
