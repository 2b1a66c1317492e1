import { randomUUID } from 'node:crypto';
import type { User } from '@onhand/core/contract/account';
import { getHireConversationId } from '@onhand/core/contract/chat';
import { addMilliseconds, MINUTE_MS } from '@onhand/core/durations';
import { runTransaction } from '../../../src/db/transaction';
import { findUserByEmail } from '../../../src/features/auth/users';
import { markRead } from '../../../src/features/chat/mark-read';
import { loadMembership, SUPPORT_MEMBER } from '../../../src/features/chat/memberships';
import { openSupportConversation } from '../../../src/features/chat/open-conversations';
import { sendMessage } from '../../../src/features/chat/send-message';
import { createReport, listOwnReports } from '../../../src/features/reports/reports';
import { sendReply } from '../../../src/features/staff/inbox/tickets';
import {
  findVerificationRequest,
  requestVerification,
} from '../../../src/features/verification/requests';
import type { Services } from '../../../src/lib/services';
import {
  type QueueItem,
  REPORTS,
  SUPPORT_QUESTIONS,
  VERIFICATION_REQUESTS,
} from '../content/staff-queues';
import { DEMO_STAFF } from '../demo-accounts';
import { ignoreRefusal, type SeedContext } from '../seed-step';

/** Calls `seedItem` with the item's user, and a clock set to the item's time. */
async function seedItems<Item extends QueueItem>(
  { services }: SeedContext,
  items: Item[],
  seedItem: (services: Services, user: User, item: Item) => Promise<void>,
): Promise<void> {
  for (const item of items) {
    const user = await findUserByEmail(services.db, item.email);
    if (!user) continue;
    const time = addMilliseconds(services.clock.now(), -item.minutesAgo * MINUTE_MS);
    await seedItem({ ...services, clock: { now: () => time } }, user, item).catch(ignoreRefusal);
  }
}

export function seedSupportQuestions(seedContext: SeedContext): Promise<void> {
  return seedItems(seedContext, SUPPORT_QUESTIONS, (services, user, { question, answer }) =>
    runTransaction(services, async (context) => {
      const id = await openSupportConversation(context, user);
      if ((await loadMembership(context.db, user, id)).last_seq > 0) return;
      const { seq } = await sendMessage(context, user, id, {
        client_id: randomUUID(),
        text: question,
      });
      if (!answer) return;
      const agentContext = { ...context, staff: DEMO_STAFF.agent, features: [] };
      await markRead(context, SUPPORT_MEMBER, id, seq);
      await sendReply(agentContext, user.id, { client_id: randomUUID(), text: answer });
      await markRead(context, user, id, seq + 1);
    }),
  );
}

export function seedReports(seedContext: SeedContext): Promise<void> {
  return seedItems(
    seedContext,
    REPORTS,
    async (services, user, { kind, authorEmail, reason, details }) => {
      const author = await findUserByEmail(services.db, authorEmail);
      if (!author || (await listOwnReports(services.db, user.id)).length > 0) return;
      const target_id = kind === 'thread' ? getHireConversationId(author.id, user.id) : author.id;
      await createReport(services, { user, network: 'demo' }, { kind, target_id, reason, details });
    },
  );
}

export function seedVerificationRequests(seedContext: SeedContext): Promise<void> {
  return seedItems(
    seedContext,
    VERIFICATION_REQUESTS,
    async (services, user, { company_number, website }) => {
      if (await findVerificationRequest(services.db, user.id)) return;
      await runTransaction(services, (context) =>
        requestVerification(context, user, { company_number, website }),
      );
    },
  );
}
