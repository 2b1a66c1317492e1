import { LOCALES, type Locale } from '../locale';
import { foldText } from '../text/fold';
import { findActivity } from './activities';
import { CERTIFICATES } from './data/skills/certificates';
import { createRankedSearch } from './ranked-search';
import { SKILL_LABELS, type SkillId } from './skill-labels';

/** No skill id contains a colon, so a custom key never equals a suggested one. */
const CUSTOM_KEY_PREFIX = 'custom:';

const SKILL_IDS = Object.keys(SKILL_LABELS) as SkillId[];

/** Words that people search by and that neither label contains. */
const SEARCH_TERMS: Partial<Record<SkillId, string[]>> = {
  dishwashing: ['vaisselle'],
  'first-aid': ['secourisme'],
  haccp: ['hygiène alimentaire', 'food safety'],
  'licence-b': ['permis de conduire', 'voiture', "driver's license"],
  'office-suite': ['bureautique', 'Word', 'PowerPoint'],
  sst: ['sauveteur secouriste du travail'],
  till: ['caisse', 'till'],
};

const searchByRank = createRankedSearch(SKILL_IDS, (id) => ({
  names: { fr: [SKILL_LABELS[id].fr], en: [SKILL_LABELS[id].en] },
  synonyms: SEARCH_TERMS[id],
}));

let skillIdsByFoldedLabel: Map<string, SkillId> | undefined;

function findSkillId(label: string): SkillId | undefined {
  skillIdsByFoldedLabel ??= new Map(
    SKILL_IDS.flatMap((id) => LOCALES.map((locale) => [foldText(SKILL_LABELS[id][locale]), id])),
  );
  return skillIdsByFoldedLabel.get(foldText(label));
}

/**
 * Returns the key by which skills are stored and compared. It ignores case, accents and spacing,
 * and is the same for the French and English labels of a suggested skill.
 */
export function getSkillKey(label: string): string {
  return findSkillId(label) ?? `${CUSTOM_KEY_PREFIX}${foldText(label)}`;
}

/** Returns a suggested skill's label in `locale`, and any other `label` unchanged. */
export function translateSkill(label: string, locale: Locale): string {
  const id = findSkillId(label);
  return id ? SKILL_LABELS[id][locale] : label;
}

/** Tests whether `label` names a suggested certificate, licence or diploma. */
export function isCertificate(label: string): boolean {
  const id = findSkillId(label);
  return id !== undefined && id in CERTIFICATES;
}

/** Interleaves the activities' suggestions, so that the first few cover every activity. */
export function listSuggestedSkills(activityIds: readonly number[], locale: Locale): string[] {
  const skillIds = activityIds
    .map((activityId) => findActivity(activityId)?.skillIds ?? [])
    .flatMap((ids) => ids.map((id, index) => ({ id, index })))
    .sort((a, b) => a.index - b.index)
    .map(({ id }) => id);
  return [...new Set(skillIds)].map((id) => SKILL_LABELS[id][locale]);
}

/** Matches `query` in both languages, and returns up to `limit` labels in `locale`, best first. */
export function searchSkills(query: string, locale: Locale, limit: number): string[] {
  return searchByRank(query, locale)
    .slice(0, limit)
    .map((id) => SKILL_LABELS[id][locale]);
}
