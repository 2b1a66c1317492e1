import type { Locale } from '../locale';
import { CARE_SKILLS } from './data/skills/care';
import { CERTIFICATES } from './data/skills/certificates';
import { COMMERCE_SKILLS } from './data/skills/commerce';
import { DIGITAL_SKILLS } from './data/skills/digital';
import { FACILITIES_SKILLS } from './data/skills/facilities';
import { GENERAL_SKILLS } from './data/skills/general';
import { HOSPITALITY_SKILLS } from './data/skills/hospitality';
import { LEISURE_SKILLS } from './data/skills/leisure';
import { OFFICE_SKILLS } from './data/skills/office';
import { TRADES_SKILLS } from './data/skills/trades';

/** Every suggested skill by id. An id is the key stored in the database, so it never changes. */
export const SKILL_LABELS = {
  ...HOSPITALITY_SKILLS,
  ...GENERAL_SKILLS,
  ...COMMERCE_SKILLS,
  ...CERTIFICATES,
  ...LEISURE_SKILLS,
  ...FACILITIES_SKILLS,
  ...CARE_SKILLS,
  ...TRADES_SKILLS,
  ...OFFICE_SKILLS,
  ...DIGITAL_SKILLS,
} satisfies Record<string, Record<Locale, string>>;

export type SkillId = keyof typeof SKILL_LABELS;
