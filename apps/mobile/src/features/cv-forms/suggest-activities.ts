import { ACTIVITIES, type Activity } from '@onhand/core/catalog/activities';

/** Waiter, sales assistant, cook, cashier, bartender, delivery driver, cleaner, babysitter. */
const COMMON_ACTIVITY_IDS = [1, 26, 3, 27, 4, 89, 101, 112];
const SAME_SECTOR_SCORE = 2;

function scoreSimilarity(activity: Activity, other: Activity): number {
  const sharedSkillCount = activity.skillIds.filter((id) => other.skillIds.includes(id)).length;
  return sharedSkillCount + (activity.sectorId === other.sectorId ? SAME_SECTOR_SCORE : 0);
}

/** Orders activities by the skills and sector that they share with their closest selected one. */
export function suggestActivityIds(selectedIds: readonly number[]): number[] {
  const selectedActivities = ACTIVITIES.filter(({ id }) => selectedIds.includes(id));
  if (selectedActivities.length === 0) return COMMON_ACTIVITY_IDS;
  return ACTIVITIES.map((activity) => ({
    id: activity.id,
    score: Math.max(...selectedActivities.map((other) => scoreSimilarity(activity, other))),
  }))
    .sort((first, second) => second.score - first.score)
    .map(({ id }) => id);
}
