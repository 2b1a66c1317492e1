import type { PushData } from '@onhand/core/contract/device';
import { addMilliseconds, MINUTE_MS } from '@onhand/core/durations';
import type { Locale } from '@onhand/core/locale';
import { PRODUCT_NAME } from '@onhand/core/product';
import type { Database } from '../../db/database';
import { runTransaction, type TransactionContext } from '../../db/transaction';
import type { Job } from '../../lib/jobs';
import { type NotificationTexts, notifyUser } from '../notifications/notify-user';
import { loadDisplayNames } from '../recruiters/display-names';
import { lockConversation, type Membership, selectAllMemberships } from './memberships';

const UNREAD_MAIL_DELAY_MS = 10 * MINUTE_MS;
const SUPPORT_NAMES = { en: `The ${PRODUCT_NAME} team`, fr: `L’équipe ${PRODUCT_NAME}` };
const UNNAMED_CANDIDATE_NAMES = { en: 'A candidate', fr: 'Un candidat' };

export function getMailDueAt(messageCreatedAt: Date): Date {
  return addMilliseconds(messageCreatedAt, UNREAD_MAIL_DELAY_MS);
}

function getThreadData(conversationId: string): PushData {
  return { conversationId, path: `/thread/${conversationId}` };
}

/** A null `senderId` is support. */
async function loadSenderNames(
  db: Database,
  senderId: string | null,
): Promise<Record<Locale, string>> {
  if (senderId === null) return SUPPORT_NAMES;
  const name = (await loadDisplayNames(db, [senderId])).get(senderId);
  return name ? { en: name, fr: name } : UNNAMED_CANDIDATE_NAMES;
}

export async function queueMessagePush(
  context: TransactionContext,
  sender: Membership,
  text: string,
): Promise<void> {
  if (sender.counterpart_id === null) return;
  const names = await loadSenderNames(context.db, sender.user_id);
  await notifyUser(context, {
    userId: sender.counterpart_id,
    senderId: sender.user_id,
    channel: 'push',
    texts: { en: { title: names.en, body: text }, fr: { title: names.fr, body: text } },
    data: getThreadData(sender.conversation_id),
  });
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
    await notifyUser(context, {
      userId: user_id,
      senderId: counterpart_id,
      channel: 'mail',
      texts: createUnreadMailTexts(await loadSenderNames(db, counterpart_id)),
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
