import { base, Faker } from '@faker-js/faker';
import { sql } from 'kysely';
import { isAnyOf } from '../../../src/db/bulk';
import type { Metric } from '../../../src/db/tables/staff';
import {
  listDailyMetrics,
  refreshDailyMetrics,
} from '../../../src/features/staff-metrics/daily-metrics';
import { getPastDate, OVERVIEW_DAY_COUNT } from '../../../src/features/staff-metrics/dates';
import { CITY_IDS } from '../content/areas';
import { getActivityByName } from '../content/trade';
import type { SeedContext } from '../seed-step';

const SIGN_UP_DAY_COUNT = 30;

const EMPTY_SEARCHES = [
  { activityName: 'DJ', city_id: CITY_IDS.rennes, search_count: 41 },
  { activityName: 'Barista', city_id: CITY_IDS.strasbourg, search_count: 27 },
  { activityName: 'Chef', city_id: CITY_IDS.montpellier, search_count: 12 },
];

/** Demo candidates are created at their last use, which would put most sign-ups on one day. */
async function spreadSignUps({ services, candidates }: SeedContext): Promise<void> {
  const emails = candidates.map(({ email }) => email);
  await services.db
    .updateTable('users')
    .set({
      created_at: sql`created_at - abs(hashtext(email) % ${SIGN_UP_DAY_COUNT}) * interval '1 day'`,
    })
    .where(isAnyOf('email', emails))
    .execute();
}

/** Invents the history that leads up to today's real figures. */
export async function seedMetrics(context: SeedContext): Promise<void> {
  const { services } = context;
  const { db } = services;
  const now = services.clock.now();
  const hasHistory = (await listDailyMetrics(db, now)).length > 0;
  if (hasHistory) return refreshDailyMetrics(services);

  await spreadSignUps(context);
  await refreshDailyMetrics(services);
  const currentMetrics = await listDailyMetrics(db, now);
  const seekerCount =
    currentMetrics.find(({ metric }) => metric === 'available_seekers')?.value ?? 0;
  const { number } = new Faker({ locale: base, seed: 1 });
  const history = Array.from({ length: OVERVIEW_DAY_COUNT }, (_, dayCount) => {
    const growthRatio = 1 - dayCount / (2 * OVERVIEW_DAY_COUNT);
    const values: [Metric, number][] = [
      ['sign_ups', number.int({ min: 60, max: 110 }) * growthRatio],
      ['available_seekers', seekerCount * growthRatio * number.float({ min: 0.96, max: 1 })],
      ['first_reply_minutes', number.int({ min: 35, max: 55 }) / growthRatio],
      ['offers_filled', number.int({ min: 8, max: 24 }) * growthRatio],
    ];
    return values.map(([metric, value]) => ({
      date: getPastDate(now, dayCount),
      metric,
      value: Math.round(value),
    }));
  });
  await db
    .insertInto('daily_metrics')
    .values(history.flat())
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const searches = EMPTY_SEARCHES.map(({ activityName, ...search }) => ({
    ...search,
    activity_id: getActivityByName(activityName).id,
    date: getPastDate(now, 1),
  }));
  await db
    .insertInto('empty_searches')
    .values(searches)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
