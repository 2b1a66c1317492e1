import { base, Faker } from '@faker-js/faker';
import type { Metric } from '../../../src/db/tables/staff';
import {
  listDailyMetrics,
  refreshDailyMetrics,
} from '../../../src/features/staff-metrics/daily-metrics';
import { getPastDate, OVERVIEW_DAY_COUNT } from '../../../src/features/staff-metrics/dates';
import { CITY_IDS } from '../content/areas';
import { getActivityByName } from '../content/trade';
import type { SeedContext } from '../seed-step';

const EMPTY_SEARCHES = [
  { activityName: 'DJ', city_id: CITY_IDS.rennes, search_count: 41 },
  { activityName: 'Barista', city_id: CITY_IDS.strasbourg, search_count: 27 },
  { activityName: 'Chef', city_id: CITY_IDS.montpellier, search_count: 12 },
];

/** Invents the history that leads up to today's real figures. */
export async function seedMetrics({ services }: SeedContext): Promise<void> {
  const { db } = services;
  const now = services.clock.now();
  const hasHistory = (await listDailyMetrics(db, now)).length > 0;
  await refreshDailyMetrics(services);
  if (hasHistory) return;

  const currentMetrics = await listDailyMetrics(db, now);
  const seekerCount =
    currentMetrics.find(({ metric }) => metric === 'available_seekers')?.value ?? 0;
  const { number } = new Faker({ locale: base, seed: 1 });
  const history = Array.from({ length: OVERVIEW_DAY_COUNT }, (_, dayCount) => {
    const growthRatio = 1 - dayCount / (2 * OVERVIEW_DAY_COUNT);
    const values: [Metric, number][] = [
      ['sign_ups', number.int({ min: 60, max: 110 }) * growthRatio],
      ['available_seekers', seekerCount * growthRatio * number.float({ min: 0.96, max: 1 })],
      ['first_reply_minutes', number.int({ min: 6, max: 12 }) / growthRatio],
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
