import { setTimeout as delay } from 'node:timers/promises';
import { deduplicateBy } from '@onhand/core/collections';
import { findActivity } from '@onhand/core/catalog/activities';
import { getCityName } from '@onhand/core/catalog/cities';
import { SAVED_SEARCH_LIMITS } from '@onhand/core/contract/saved-search';
import { addMilliseconds, DAY_MS, SECOND_MS } from '@onhand/core/durations';
import type { Locale } from '@onhand/core/locale';
import { sql } from 'kysely';
import PQueue from 'p-queue';
import { type CompleteRow, isAnyOf } from '../../db/bulk';
import { runTransaction, type TransactionContext } from '../../db/transaction';
import type { Job } from '../../lib/jobs';
import type { Services } from '../../lib/services';
import { type Notification, notifyUsers } from '../notifications/notify-user';
import { getRequestedCity } from '../stack/search';
import { recordNewMatches } from './record-matches';

/** Small enough that building a batch's notifications does not block the event loop for long. */
const BATCH_SIZE = 50;
const CONCURRENCY = 2;
/** Leaves CPU time to requests, and stays under the push service's limit of 600 a second. */
const MAX_ALERTS_PER_SECOND = 500;
const MIN_PARTITION_MS_PER_ALERT = (CONCURRENCY * SECOND_MS) / MAX_ALERTS_PER_SECOND;
/** The first digit of `query_hash`, so that equal queries fall in one partition. */
const PARTITIONS = Array.from('0123456789abcdef');
/** A week, so that "tonight" is tested against each weekly slot of a new candidate. */
const ARRIVAL_RETENTION_MS = 7 * DAY_MS;

type SearchRow = CompleteRow<'saved_searches'>;

/** Each batch commits its matches with their notifications, so a rerun repeats nothing. */
export const sendSearchAlertsJob: Job = {
  name: 'send_search_alerts',
  schedule: '5 * * * *',
  maxAttempts: 3,
  async run(services) {
    await deleteExpiredRows(services);
    const queue = new PQueue({ concurrency: CONCURRENCY });
    const tasks = PARTITIONS.map((partition) => () => alertPartition(services, partition));
    await queue.addAll(tasks).finally(() => queue.onIdle());
  },
};

async function deleteExpiredRows({ db, clock }: Services): Promise<void> {
  const now = clock.now();
  const arrivalCutoff = addMilliseconds(now, -ARRIVAL_RETENTION_MS);
  await db.deleteFrom('stack_arrivals').where('arrived_at', '<=', arrivalCutoff).execute();
  await db.deleteFrom('saved_searches').where('expires_at', '<=', now).execute();
}

async function alertPartition(services: Services, partition: string): Promise<void> {
  let previousSearch: SearchRow | undefined;
  for (;;) {
    const startTime = performance.now();
    const { searches, alertCount } = await runTransaction(services, async (context) => {
      const dueSearches = await lockDueSearches(context, partition, previousSearch);
      return { searches: dueSearches, alertCount: await alertSearches(context, dueSearches) };
    });
    const waitMs = startTime + alertCount * MIN_PARTITION_MS_PER_ALERT - performance.now();
    if (waitMs > 0) await delay(waitMs);
    if (searches.length < BATCH_SIZE) return;
    previousSearch = searches.at(-1);
  }
}

/** Skips what another run or an account deletion holds. The next run covers it. */
function lockDueSearches(
  { db, now }: TransactionContext,
  partition: string,
  previousSearch: SearchRow | undefined,
): Promise<SearchRow[]> {
  let query = db
    .selectFrom('saved_searches')
    .selectAll()
    .where('query_hash', 'like', `${partition}%`)
    .where(sql<boolean>`(alerted_at is null or alerted_at <= ${addMilliseconds(now, -DAY_MS)})`);
  if (previousSearch) {
    const { query_hash, recruiter_id } = previousSearch;
    query = query.where(
      sql<boolean>`(query_hash, recruiter_id) > (${query_hash}, ${recruiter_id})`,
    );
  }
  return query
    .orderBy('query_hash')
    .orderBy('recruiter_id')
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
}

/** Returns the number of alerts. */
async function alertSearches(context: TransactionContext, searches: SearchRow[]): Promise<number> {
  const alertedIds: string[] = [];
  const alerts: Notification[] = [];
  for (const { query, query_hash } of deduplicateBy(searches, (search) => search.query_hash)) {
    const equalSearches = searches.filter((search) => search.query_hash === query_hash);
    const searchIds = equalSearches.map((search) => search.id);
    const matchCounts = await recordNewMatches(context, query, searchIds);
    for (const search of equalSearches) {
      const matchCount = matchCounts.get(search.id);
      if (!matchCount) continue;
      alertedIds.push(search.id);
      alerts.push(createAlert(search, matchCount));
    }
  }

  await context.db
    .updateTable('saved_searches')
    .set({ alerted_at: context.now })
    .where(isAnyOf('id', alertedIds))
    .execute();
  await notifyUsers(context, alerts, 'low');
  return alerts.length;
}

function createAlert({ recruiter_id, query }: SearchRow, matchCount: number): Notification {
  const count = matchCount < SAVED_SEARCH_LIMITS.matchesPerAlert ? matchCount : `${matchCount}+`;
  const titles =
    matchCount === 1
      ? { en: '1 new person is available', fr: '1 nouvelle personne disponible' }
      : { en: `${count} new people are available`, fr: `${count} nouvelles personnes disponibles` };
  const describeStack = (locale: Locale): string =>
    [
      findActivity(query.activity_id)?.name[locale],
      getCityName(getRequestedCity(query.city_id), locale),
    ].join(' · ');
  return {
    userId: recruiter_id,
    channel: 'push_or_mail',
    texts: {
      en: { title: titles.en, body: `For your saved search ${describeStack('en')}.` },
      fr: { title: titles.fr, body: `Pour votre recherche enregistrée ${describeStack('fr')}.` },
    },
    data: { path: '/saved' },
  };
}
