import { addMilliseconds, HOUR_MS } from '@onhand/core/durations';
import { findUserByEmail } from '../../../src/features/auth/users';
import { loadCandidate } from '../../../src/features/candidates/load-candidates';
import { listDailyViews } from '../../../src/features/insights/cv-views';
import { listPhoneReveals } from '../../../src/features/insights/phone-reveals';
import { DEMO_EMAILS } from '../demo-accounts';
import type { SeedContext } from '../seed-step';

/** Oldest day first. */
const DAILY_VIEW_COUNTS = [2, 1, 0, 3, 5, 4, 7];
const REVEAL_AGE_MS = 26 * HOUR_MS;

/** Gives the demo seeker a week of CV views and one phone reveal. */
export async function seedInsights({ services }: SeedContext): Promise<void> {
  const { db, clock } = services;
  const seeker = await findUserByEmail(db, DEMO_EMAILS.seeker);
  const recruiter = await findUserByEmail(db, DEMO_EMAILS.recruiter);
  if (!seeker || !recruiter) return;

  const days = await listDailyViews(services, await loadCandidate(db, seeker.id));
  const views = days.flatMap(({ date }, dayIndex) =>
    Array.from({ length: DAILY_VIEW_COUNTS[dayIndex] ?? 0 }, (_, viewerIndex) => ({
      candidate_id: seeker.id,
      date,
      network_hash: `demo-${viewerIndex}`,
    })),
  );
  await db
    .insertInto('cv_views')
    .values(views)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  if ((await listPhoneReveals(db, seeker.id)).length > 0) return;
  const revealed_at = addMilliseconds(clock.now(), -REVEAL_AGE_MS);
  await db
    .insertInto('phone_reveals')
    .values({ recruiter_id: recruiter.id, candidate_id: seeker.id, revealed_at })
    .execute();
}
