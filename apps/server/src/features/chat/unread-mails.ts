import { addMilliseconds, MINUTE_MS } from '@onhand/core/durations';
import type { Locale } from '@onhand/core/locale';
import { PRODUCT_NAME } from '@onhand/core/product';
import { runTransaction, type TransactionContext } from '../../db/transaction';
import type { Job } from '../../lib/jobs';
import { type NotificationTexts, notifyUser } from '../notifications/notify-user';
import { lockConversation, selectAllMemberships } from './memberships';
import { getThreadData, loadSenderNames } from './notification-content';

const UNREAD_MAIL_DELAY_MS = 10 * MINUTE_MS;

export function getMailDueAt(messageCreatedAt: Date): Date {
  return addMilliseconds(messageCreatedAt, UNREAD_MAIL_DELAY_MS);
}

/** Omits the message, so that nobody can send their own text from the operator's address. */
function createUnreadMailTexts(names: Record<Locale, string>): NotificationTexts {
  return {
    en: {
      title: `${names.en} sent you a message`,
      body: `You have an unread message on ${PRODUCT_NAME}.`,
    },
    fr: {
      title: `${names.fr} vous a écrit`,
      body: `Vous avez un message non lu sur ${PRODUCT_NAME}.`,
    },
  };
}

async function queueUnreadMails(
  context: TransactionContext,
  conversationId: string,
): Promise<void> {
  const { db, now } = context;
  await lockConversation(db, conversationId);
  const recipients = await selectAllMemberships(db)
    .where('own.conversation_id', '=', conversationId)
    .where('own.mail_due_at', '<=', now)
    .execute();
  await db
    .updateTable('conversation_members')
    .set({ mail_due_at: null })
    .where('conversation_id', '=', conversationId)
    .where('mail_due_at', '<=', now)
    .execute();

  for (const { user_id, counterpart_id, is_closed } of recipients) {
    if (user_id === null || is_closed) continue;
    const getSenderNames = await loadSenderNames(db, [counterpart_id]);
    await notifyUser(context, {
      userId: user_id,
      senderId: counterpart_id,
      channel: 'mail',
      texts: createUnreadMailTexts(getSenderNames(counterpart_id)),
      data: getThreadData(conversationId),
    });
  }
}

export const mailUnreadMessagesJob: Job = {
  name: 'mail_unread_messages',
  schedule: '* * * * *',
  async run(services) {
    const dueMembers = await services.db
      .selectFrom('conversation_members')
      .select('conversation_id')
      .where('mail_due_at', '<=', services.clock.now())
      .execute();
    for (const { conversation_id } of dueMembers) {
      await runTransaction(services, (context) => queueUnreadMails(context, conversation_id));
    }
  },
};
