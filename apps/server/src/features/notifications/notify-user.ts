import type { PushData } from '@onhand/core/contract/device';
import type { Locale } from '@onhand/core/locale';
import type { TransactionContext } from '../../db/transaction';
import { enqueueJob } from '../../lib/jobs';
import { listPushTokens } from './devices';
import { sendMailJob } from './mail-job';
import type { DeliveryJob } from './pending-notifications';
import { sendPushJob } from './push-jobs';

/** `title` is also the subject of a mail. */
export type NotificationTexts = Record<Locale, { title: string; body: string }>;

interface Notification {
  userId: string;
  /** The user who caused it. A block between the two, or deleting this account, cancels it. */
  senderId?: string | null;
  /** `push_or_mail` mails a user who has no device. */
  channel: 'push' | 'mail' | 'push_or_mail';
  texts: NotificationTexts;
  /** A mail links to `data.path`. */
  data: PushData;
}

async function selectDeliveryJob(
  context: TransactionContext,
  { userId, channel }: Notification,
): Promise<DeliveryJob | null> {
  if (channel === 'mail') return sendMailJob;
  const pushTokens = await listPushTokens(context, userId);
  if (pushTokens.length > 0) return sendPushJob;
  return channel === 'push_or_mail' ? sendMailJob : null;
}

/** Queues a notification in the user's language, unless they turned notifications off. */
export async function notifyUser(
  context: TransactionContext,
  notification: Notification,
): Promise<void> {
  const { db, now } = context;
  const { userId, senderId, texts, data } = notification;
  const job = await selectDeliveryJob(context, notification);
  if (!job) return;

  const user = await db
    .selectFrom('users')
    .select('locale')
    .where('id', '=', userId)
    .where('notifications_enabled', '=', true)
    .forKeyShare()
    .executeTakeFirst();
  if (!user) return;

  const { id } = await db
    .insertInto('pending_notifications')
    .values({ user_id: userId, sender_id: senderId, ...texts[user.locale], data, created_at: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(db, job, { notificationId: id }, { runAt: now });
}
