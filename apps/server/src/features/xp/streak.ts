import type { OwnCv } from '@onhand/core/contract/own-cv';
import {
  advanceStreak,
  getCurrentDayCount,
  MAX_STREAK_REWARD_COUNT,
  type Streak,
  STREAK_RUN_DAYS,
} from '@onhand/core/cv/streak';
import type { XpEvent } from '../../db/tables/ranking';
import type { TransactionContext } from '../../db/transaction';
import { type Candidate, getHomeTimeZone } from '../candidates/candidate';
import { getLocalDateTime } from '../periods/local-time';
import { loadXpRules } from './rules';

const REWARD_KEY_PREFIX = 'streak:';

function getLocalDate(candidate: Candidate, now: Date): string {
  return getLocalDateTime(now, getHomeTimeZone(candidate)).date;
}

function countStreakRewards(candidate: Candidate): number {
  return candidate.xpEvents.filter((event) => event.key.startsWith(REWARD_KEY_PREFIX)).length;
}

/** Returns null when today is already counted. */
export function getNextStreak(candidate: Candidate, now: Date): Streak | null {
  return advanceStreak(candidate.streak, getLocalDate(candidate, now));
}

/** Call once for each new day of the streak. Returns the candidate with the reward, if one is due. */
export async function grantStreakReward(
  { db, now }: TransactionContext,
  candidate: Candidate,
): Promise<Candidate> {
  const rewardCount = countStreakRewards(candidate);
  const isRunComplete = candidate.streak.dayCount % STREAK_RUN_DAYS === 0;
  if (!isRunComplete || rewardCount >= MAX_STREAK_REWARD_COUNT) return candidate;

  const rules = await loadXpRules(db);
  const key = `${REWARD_KEY_PREFIX}${rewardCount + 1}`;
  const reward: XpEvent = { reason: 'reward', key, award_count: 1, points: rules.streak };
  await db
    .insertInto('xp_events')
    .values({ ...reward, candidate_id: candidate.id, created_at: now })
    .execute();
  return { ...candidate, xpEvents: [...candidate.xpEvents, reward] };
}

export function describeStreak(candidate: Candidate, now: Date): OwnCv['streak'] {
  const dayCount = getCurrentDayCount(candidate.streak, getLocalDate(candidate, now));
  const canEarnReward = countStreakRewards(candidate) < MAX_STREAK_REWARD_COUNT;
  return {
    day_count: dayCount,
    days_to_reward: canEarnReward ? STREAK_RUN_DAYS - (dayCount % STREAK_RUN_DAYS) : null,
  };
}
