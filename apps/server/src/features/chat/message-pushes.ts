import type { Locale } from '@onhand/core/locale';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Database } from '../../db/database';
import { buildJobInsert, type Job } from '../../lib/jobs';
import { MAX_PUSH_MESSAGES_PER_REQUEST } from '../../lib/ports';
import type { Services } from '../../lib/services';
import { hasActiveDevice } from '../notifications/devices';
import { IS_NOTIFIABLE } from '../notifications/pending-notifications';
import { sendPushes } from '../notifications/push-jobs';
import { IS_CLOSED, selectAllMemberships } from './memberships';
import { getThreadData, loadSenderNames } from './notification-content';

/** The messages of one window share a job and their requests to the push service. */
const WINDOW_MS = 250;

interface DuePush {
  conversation_id: string;
  /** Null if the push has been cancelled. */
  details: { user_id: string; locale: Locale; sender_id: string | null; text: string } | null;
}

/** One window after the end of the current one, so that its last messages have committed. */
function getPushDueAt(now: Date): Date {
  return new Date((Math.floor(now.getTime() / WINDOW_MS) + 2) * WINDOW_MS);
}

/** Queues a push for the CTE `message`, from the CTE `sender`. Only a window's first adds a job. */
export function buildPushInsert(now: Date): RawBuilder<unknown> {
  const dueAt = getPushDueAt(now);
  return sql`
    insert into pending_message_pushes (due_at, conversation_id, seq)
    select ${dueAt}, message.conversation_id, seq from message, sender
    where message.kind = 'text' and ${hasActiveDevice('sender.counterpart_id', now)}
    returning case when not exists (select from pending_message_pushes where due_at = ${dueAt})
      then ${buildJobInsert(pushMessagesJob, { dueAt: dueAt.toISOString() }, { runAt: dueAt })} end`;
}

/** Checks the setting, blocks, suspensions and deletions, which can change while a push waits. */
async function takeDuePushes({ db, clock }: Services, dueAt?: string): Promise<DuePush[]> {
  const { rows } = await sql<DuePush>`
    with push as (
      delete from pending_message_pushes where (due_at, conversation_id, seq) in (
        select due_at, conversation_id, seq from pending_message_pushes
        where due_at <= greatest(${clock.now()}, ${dueAt ?? null}::timestamptz)
        order by due_at
        limit ${sql.lit(MAX_PUSH_MESSAGES_PER_REQUEST)} for update skip locked
      )
      returning *
    )
    select conversation_id, (select to_json(details) from ${selectPushDetails(db)} as details) as details
    from push order by due_at, seq`.execute(db);
  return rows;
}

function selectPushDetails(db: Database): Expression<unknown> {
  return selectAllMemberships(db)
    .innerJoin('users', 'users.id', 'own.user_id')
    .innerJoin('messages', 'messages.conversation_id', 'own.conversation_id')
    .clearSelect()
    .select(['own.user_id', 'locale', 'counterpart.user_id as sender_id', 'text'])
    .where(sql<boolean>`(messages.conversation_id, seq) = (push.conversation_id, push.seq)`)
    .whereRef('sender_role', '=', 'counterpart.role')
    .where(sql<boolean>`not (${IS_CLOSED})`)
    .where(IS_NOTIFIABLE);
}

async function sendMessagePushes(services: Services, duePushes: DuePush[]): Promise<void> {
  const pushes = duePushes.flatMap(({ conversation_id, details }) =>
    details ? [{ data: getThreadData(conversation_id), ...details }] : [],
  );
  if (pushes.length === 0) return;
  const senderIds = pushes.map((push) => push.sender_id);
  const getSenderNames = await loadSenderNames(services.db, senderIds);
  await sendPushes(
    services,
    pushes.map(({ user_id, sender_id, locale, text, data }) => {
      return { user_id, title: getSenderNames(sender_id)[locale], body: text, data };
    }),
  );
}

/** `dueAt` allows for a process whose clock is behind PostgreSQL's. */
export const pushMessagesJob: Job<{ dueAt?: string }> = {
  name: 'push_messages',
  // For a message that committed after its window's job, if no later message adds another.
  schedule: '* * * * *',
  async run(services, { dueAt }) {
    let duePushes: DuePush[];
    do {
      duePushes = await takeDuePushes(services, dueAt);
      await sendMessagePushes(services, duePushes);
    } while (duePushes.length >= MAX_PUSH_MESSAGES_PER_REQUEST);
  },
};
