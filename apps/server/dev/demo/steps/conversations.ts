import { randomUUID } from 'node:crypto';
import { getHireConversationId } from '@onhand/core/contract/chat';
import { addMilliseconds, MINUTE_MS } from '@onhand/core/durations';
import { runTransaction, type TransactionContext } from '../../../src/db/transaction';
import { findUserByEmail } from '../../../src/features/auth/users';
import { markRead } from '../../../src/features/chat/mark-read';
import { lockMembership } from '../../../src/features/chat/memberships';
import { openHireConversations } from '../../../src/features/chat/open-conversations';
import { appendMessage } from '../../../src/features/chat/send-message';
import { DEMO_CONVERSATIONS, type DemoConversation } from '../content/conversations';
import { ignoreRefusal, type SeedContext } from '../seed-step';

async function seedConversation(
  context: TransactionContext,
  { emails, messages, unreadBy }: DemoConversation,
): Promise<void> {
  const { db } = context;
  const recruiter = await findUserByEmail(db, emails.recruiter);
  const seeker = await findUserByEmail(db, emails.seeker);
  if (!recruiter || !seeker) return;

  const members = { recruiter, seeker };
  const conversationId = getHireConversationId(recruiter.id, seeker.id);
  await openHireConversations(context, recruiter, [seeker.id]);
  if ((await lockMembership(db, recruiter, conversationId)).last_seq > 0) return;

  for (const [index, [senderRole, minutesAgo, text]] of messages.entries()) {
    const now = addMilliseconds(context.now, -minutesAgo * MINUTE_MS);
    const sender = await lockMembership(db, members[senderRole], conversationId);
    await markRead(context, members[senderRole], conversationId, index);
    await appendMessage({ ...context, now }, sender, {
      kind: 'text',
      client_id: randomUUID(),
      text,
    });
  }
  for (const member of [recruiter, seeker]) {
    if (member.role !== unreadBy) await markRead(context, member, conversationId, messages.length);
  }
}

export async function seedConversations({ services }: SeedContext): Promise<void> {
  for (const conversation of DEMO_CONVERSATIONS) {
    await runTransaction(services, (context) => seedConversation(context, conversation)).catch(
      ignoreRefusal,
    );
  }
}
