import { countCodePoints } from '../text/clean';
import { foldText } from '../text/fold';
import { CV_SECTIONS, type CvContent, type CvSection } from './content';

export const XP_RULE_KEYS = [...CV_SECTIONS, 'streak'] as const;
export type XpRuleKey = (typeof XP_RULE_KEYS)[number];

/** Points per award. The database holds the current values. */
export type XpRules = Record<XpRuleKey, number>;

export const MAX_RULE_POINTS = 1000;
export const MIN_SKILL_COUNT_FOR_XP = 3;
export const MIN_MOTIVATION_LENGTH_FOR_XP = 100;

/** Every other section earns one award. */
const MAX_AWARD_COUNTS: Partial<Record<CvSection, number>> = { experiences: 5, education: 3 };

export type ScoredCv = CvContent & { photo_url: string | null };

export interface SectionScore {
  section: CvSection;
  awardCount: number;
  maxAwardCount: number;
  pointsPerAward: number;
}

export interface CvScore {
  sections: SectionScore[];
  /** Excludes rewards. */
  sectionXp: number;
  completionPct: number;
}

export function toXpRules(items: readonly { key: XpRuleKey; points: number }[]): XpRules {
  return Object.fromEntries(items.map(({ key, points }) => [key, points])) as XpRules;
}

export function scoreCv(cv: ScoredCv, rules: XpRules): CvScore {
  return scoreItemCounts(countQualifyingItems(cv), rules);
}

/** A score's own award counts are valid `itemCounts`, so it can be redone under other rules. */
export function scoreItemCounts(
  itemCounts: Partial<Record<CvSection, number>>,
  rules: XpRules,
): CvScore {
  const sections = CV_SECTIONS.map((section) => {
    const maxAwardCount = MAX_AWARD_COUNTS[section] ?? 1;
    const awardCount = Math.min(itemCounts[section] ?? 0, maxAwardCount);
    return { section, awardCount, maxAwardCount, pointsPerAward: rules[section] };
  });

  let sectionXp = 0;
  let maxSectionXp = 0;
  for (const score of sections) {
    sectionXp += score.awardCount * score.pointsPerAward;
    maxSectionXp += score.maxAwardCount * score.pointsPerAward;
  }
  const completionPct = maxSectionXp === 0 ? 0 : Math.floor((sectionXp * 100) / maxSectionXp);
  return { sections, sectionXp, completionPct };
}

function countQualifyingItems(cv: ScoredCv): Record<CvSection, number> {
  return {
    identity: cv.first_name !== '' && cv.photo_url !== null ? 1 : 0,
    activities: cv.activity_ids.length,
    locations: cv.city_ids.length,
    contracts: cv.contract_types.length,
    salary: cv.salary_amount === null ? 0 : 1,
    skills: cv.skills.length >= MIN_SKILL_COUNT_FOR_XP ? 1 : 0,
    experiences: countDistinctRows(
      cv.experiences.map((row) => [row.title, row.employer, row.start_month]),
    ),
    education: countDistinctRows(cv.education.map((row) => [row.title, row.school, row.year])),
    motivation: countCodePoints(cv.motivation) >= MIN_MOTIVATION_LENGTH_FOR_XP ? 1 : 0,
    slots: cv.slots.length,
  };
}

function countDistinctRows(rows: (string | number)[][]): number {
  return new Set(rows.map((row) => foldText(JSON.stringify(row)))).size;
}
