import { type DailyViews, VIEW_DAY_COUNT } from '@onhand/core/contract/insight';
import { executeInBackground } from '../../db/background-writes';
import type { Job } from '../../lib/jobs';
import { computeKeyedHash } from '../../lib/keyed-hash';
import type { Services } from '../../lib/services';
import { type Candidate, getHomeTimeZone } from '../candidates/candidate';
import { getLocalDate } from '../periods/local-time';

/** 18 bits: enough to distinguish one day's viewers of a CV, too few to recover an address. */
const VIEWER_HASH_LENGTH = 3;

interface Viewer {
  network: string;
  userId: string | undefined;
}

/** Returns at once: the insert runs in the background, and is dropped when the queue is full. */
export function recordCvView(services: Services, candidate: Candidate, viewer: Viewer): void {
  if (viewer.userId === candidate.id) return;
  const { db, config, clock, logger } = services;
  const date = getLocalDate(clock.now(), getHomeTimeZone(candidate));
  // With the candidate and the date as input, one viewer's rows cannot be linked to each other.
  const hashViewer = (identifier: string): string =>
    computeKeyedHash(config, 'cv-view', candidate.id, date, identifier).slice(
      0,
      VIEWER_HASH_LENGTH,
    );

  const insert = db
    .insertInto('cv_views')
    .values({
      candidate_id: candidate.id,
      date,
      network_hash: hashViewer(viewer.network),
      account_hash: viewer.userId ? hashViewer(viewer.userId) : null,
    })
    .onConflict((conflict) => conflict.doNothing());
  executeInBackground(logger, insert);
}

export async function listDailyViews(
  { db, clock }: Services,
  candidate: Candidate,
): Promise<DailyViews[]> {
  const now = clock.now();
  const rows = await db
    .selectFrom('cv_views')
    .select(({ fn }) => ['date', fn.countAll<number>().as('view_count')])
    .where('candidate_id', '=', candidate.id)
    .groupBy('date')
    .execute();
  return Array.from({ length: VIEW_DAY_COUNT }, (_, index) => {
    const date = getLocalDate(now, getHomeTimeZone(candidate), index + 1 - VIEW_DAY_COUNT);
    return rows.find((row) => row.date === date) ?? { date, view_count: 0 };
  });
}

export const deleteExpiredViewsJob: Job = {
  name: 'delete_expired_cv_views',
  schedule: '40 3 * * *',
  async run({ db, clock }) {
    // One day before the oldest listed date in UTC, which covers the time zones behind it.
    const oldestDate = getLocalDate(clock.now(), 'UTC', -VIEW_DAY_COUNT);
    await db.deleteFrom('cv_views').where('date', '<', oldestDate).execute();
  },
};
