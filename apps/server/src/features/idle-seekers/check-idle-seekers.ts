import { IDLE_DAYS } from '@onhand/core/contract/own-cv';
import { addMilliseconds, DAY_MS } from '@onhand/core/durations';
import { PRODUCT_NAME } from '@onhand/core/product';
import { sql, type Updateable } from 'kysely';
import { isAnyOf } from '../../db/bulk';
import type { Tables } from '../../db/tables';
import { runTransaction, type TransactionContext } from '../../db/transaction';
import type { Job } from '../../lib/jobs';
import { type NotificationTexts, notifyUsers } from '../notifications/notify-user';
import { recalculateCandidates } from '../xp/recalculate';

const BATCH_SIZE = 200;
const GRACE_DAYS = IDLE_DAYS.switchOff - IDLE_DAYS.reminder;

/** `updated_at` moves when an away exception ends, so days spent away are not idle days. */
const IDLE_SINCE = sql<Date>`greatest(last_active_at, updated_at)`;

const REMINDER_TEXTS: NotificationTexts = {
  en: {
    title: 'Are you still available?',
    body: `Open ${PRODUCT_NAME} within ${GRACE_DAYS} days to stay visible to recruiters.`,
  },
  fr: {
    title: 'Êtes-vous toujours disponible ?',
    body: `Ouvrez ${PRODUCT_NAME} d’ici ${GRACE_DAYS} jours pour rester visible des recruteurs.`,
  },
};

const SWITCH_OFF_TEXTS: NotificationTexts = {
  en: {
    title: 'Your availability is switched off',
    body: `After ${IDLE_DAYS.switchOff} days without a visit, recruiters no longer see your CV. One tap brings it back, with all your XP.`,
  },
  fr: {
    title: 'Votre disponibilité est désactivée',
    body: `Après ${IDLE_DAYS.switchOff} jours sans visite, les recruteurs ne voient plus votre CV. Un geste suffit pour revenir, avec tous vos XP.`,
  },
};

export const checkIdleSeekersJob: Job = {
  name: 'check_idle_seekers',
  // Daytime throughout the euro area.
  schedule: '20 9-17 * * *',
  async run(services) {
    let candidateIds: string[] = [];
    do {
      const previousId = candidateIds.at(-1);
      candidateIds = await runTransaction(services, (context) =>
        handleIdleBatch(context, previousId),
      );
    } while (candidateIds.length === BATCH_SIZE);
  },
};

/** Handles the next visible candidates after `previousId` who are due, and returns their ids. */
async function handleIdleBatch(
  context: TransactionContext,
  previousId: string | undefined,
): Promise<string[]> {
  const { db, now } = context;
  const reminderCutoff = addMilliseconds(now, -IDLE_DAYS.reminder * DAY_MS);
  const switchOffCutoff = addMilliseconds(now, -IDLE_DAYS.switchOff * DAY_MS);
  const isSwitchOffDue = sql<boolean>`${IDLE_SINCE} <= ${switchOffCutoff}`;

  let query = db
    .selectFrom('candidates')
    .select(['user_id', isSwitchOffDue.as('is_switch_off_due')])
    .where('is_available', '=', true)
    .where(IDLE_SINCE, '<=', reminderCutoff)
    .where(
      sql<boolean>`(${isSwitchOffDue} or idle_reminded_at is null or idle_reminded_at <= ${IDLE_SINCE})`,
    )
    .where('user_id', 'in', db.selectFrom('stack_entries').select('candidate_id'));
  if (previousId) query = query.where('user_id', '>', previousId);
  const rows = await query
    .orderBy('user_id')
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();

  const reminderIds = rows.filter((row) => !row.is_switch_off_due).map((row) => row.user_id);
  const switchOffIds = rows.filter((row) => row.is_switch_off_due).map((row) => row.user_id);
  await updateAndNotifySeekers(context, reminderIds, { idle_reminded_at: now }, REMINDER_TEXTS);
  const switchOffColumns = { is_available: false, is_off_for_idleness: true };
  await updateAndNotifySeekers(context, switchOffIds, switchOffColumns, SWITCH_OFF_TEXTS);
  await recalculateCandidates(db, switchOffIds, now);
  return rows.map((row) => row.user_id);
}

async function updateAndNotifySeekers(
  context: TransactionContext,
  candidateIds: string[],
  columns: Updateable<Tables['candidates']>,
  texts: NotificationTexts,
): Promise<void> {
  await context.db
    .updateTable('candidates')
    .set(columns)
    .where(isAnyOf('user_id', candidateIds))
    .execute();
  const content = { channel: 'push_or_mail', texts, data: { path: '/home' } } as const;
  const notifications = candidateIds.map((userId) => ({ ...content, userId }));
  await notifyUsers(context, notifications, 'low');
}
