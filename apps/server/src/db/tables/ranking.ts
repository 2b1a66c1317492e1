import type { XpRuleKey } from '@onhand/core/cv/xp';

export interface XpEvent {
  reason: 'section_complete' | 'reward';
  /** Unique per candidate, such as `experiences` or `streak:1`. */
  key: string;
  /** `points` is the sum for this many awards. A reward is one award. */
  award_count: number;
  points: number;
}

/** Each string is an `int4multirange`. Dated minutes count from 1970-01-01 00:00. */
export interface FreeHoursColumns {
  /** The slots, in minutes since Monday 00:00. */
  weekly_minutes: string;
  /** False when the four columns below are empty. */
  has_dated_minutes: boolean;
  free_exception_minutes: string;
  /** Free exceptions, joined with the slots of the weeks around them. */
  free_local_minutes: string;
  blocked_local_minutes: string;
  booked_utc_minutes: string;
}

export interface StackEntry extends FreeHoursColumns {
  candidate_id: string;
  activity_id: number;
  city_id: number;
  negated_xp: number;
  negated_active_ms: number;
  contract_mask: number;
  weekday_mask: number;
  /** 0 without a salary, which passes every maximum. */
  comparable_salary: number;
  skill_hashes: number[];
  card_json: string;
}

export interface RankingTables {
  xp_rules: { key: XpRuleKey; points: number };
  xp_events: XpEvent & { candidate_id: string; created_at: Date };
  stack_entries: StackEntry;
  stack_counts: { activity_id: number; city_id: number; xp: number; entry_count: number };
  stack_versions: { activity_id: number; city_id: number; version: number };
}
