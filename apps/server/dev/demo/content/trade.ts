import { ACTIVITIES, type Activity } from '@onhand/core/catalog/activities';
import type { Locale } from '@onhand/core/locale';
import type { SCHEDULES } from './schedules';

/** Activities that one person plausibly combines, with CV content that suits any of them. */
export interface Trade {
  /** The share of all candidates. */
  sharePct: number;
  /** English catalogue names, the most common first. */
  activityNames: string[];
  maxHourlyPay: number;
  schedule: keyof typeof SCHEDULES;
  /** Invented names. */
  employers: string[];
  duties: string[];
  diplomas: string[];
  school: string;
  openingSentences: Record<Locale, string[]>;
}

export function getActivityByName(englishName: string): Activity {
  const activity = ACTIVITIES.find(({ name }) => name.en === englishName);
  if (!activity) throw new Error(`No activity has the English name ${englishName}.`);
  return activity;
}
