import { addMilliseconds, MINUTE_MS } from '@onhand/core/durations';
import type { NotNull } from 'kysely';
import { isAnyOf } from '../../db/bulk';
import type { Job } from '../../lib/jobs';
import { MAX_RECEIPT_IDS_PER_REQUEST, type PushTicket } from '../../lib/ports';
import type { Services } from '../../lib/services';
import { listPushTokens } from './devices';
import { defineDeliveryJob } from './pending-notifications';

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
/** In code points. Keeps a push well under the service's limit of 4,096 bytes. */
const MAX_TEXT_LENGTH = 200;

function truncateText(text: string): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= MAX_TEXT_LENGTH) return text;
  return `${codePoints.slice(0, MAX_TEXT_LENGTH - 1).join('')}…`;
}

async function handleTicket(
  { db, clock, logger }: Services,
  pushToken: string,
  ticket: PushTicket,
): Promise<void> {
  switch (ticket.status) {
    case 'unregistered':
      await db.deleteFrom('devices').where('push_token', '=', pushToken).execute();
      return;
    case 'failed':
      return logger.warn({ errorCode: ticket.errorCode }, 'push dropped');
    case 'accepted':
      await db
        .updateTable('devices')
        .set({
          receipt_id: ticket.receiptId,
          receipt_due_at: addMilliseconds(clock.now(), RECEIPT_DELAY_MS),
        })
        .where('push_token', '=', pushToken)
        .where('receipt_id', 'is', null)
        .execute();
  }
}

export const sendPushJob = defineDeliveryJob('send_push', async (services, notification) => {
  const { user_id, title, body, data } = notification;
  const pushTokens = await listPushTokens(services, user_id);
  if (pushTokens.length === 0) return;

  const content = { title: truncateText(title), body: truncateText(body), data };
  // A failed push is not retried: it may have arrived, and a late one has no value.
  const tickets = await services.push
    .sendPushMessages(pushTokens.map((to) => ({ to, ...content })))
    .catch((err: unknown) => {
      services.logger.warn({ err }, 'push dropped');
      return [];
    });
  for (const [index, pushToken] of pushTokens.entries()) {
    const ticket = tickets[index];
    if (ticket) await handleTicket(services, pushToken, ticket);
  }
});

/** Returns the number of receipts checked. */
async function checkReceiptBatch({ db, push, clock }: Services): Promise<number> {
  const devices = await db
    .selectFrom('devices')
    .select(['push_token', 'receipt_id'])
    .where('receipt_due_at', '<=', clock.now())
    .$narrowType<{ receipt_id: NotNull }>()
    .limit(MAX_RECEIPT_IDS_PER_REQUEST)
    .execute();
  if (devices.length === 0) return 0;

  const receiptIds = devices.map((device) => device.receipt_id);
  const pushTokens = devices.map((device) => device.push_token);
  const unregisteredIds = await push.findUnregisteredReceiptIds(receiptIds);
  await db
    .deleteFrom('devices')
    .where(isAnyOf('push_token', pushTokens))
    .where(isAnyOf('receipt_id', unregisteredIds))
    .execute();
  await db
    .updateTable('devices')
    .set({ receipt_id: null, receipt_due_at: null })
    .where(isAnyOf('push_token', pushTokens))
    .execute();
  return devices.length;
}

export const checkPushReceiptsJob: Job = {
  name: 'check_push_receipts',
  schedule: '*/5 * * * *',
  // The next occurrence retries.
  maxAttempts: 1,
  async run(services) {
    let receiptCount: number;
    do {
      receiptCount = await checkReceiptBatch(services);
    } while (receiptCount === MAX_RECEIPT_IDS_PER_REQUEST);
  },
};
