import type { Locale } from '../locale';
import type { SkillId } from './skill-labels';

export interface Sector {
  id: number;
  name: Record<Locale, string>;
}

export interface Activity {
  /** Stored in CVs and shared links, so it is never changed or reused. */
  id: number;
  sectorId: number;
  /** The French name covers both genders, as job adverts do: "Serveur(se)". */
  name: Record<Locale, string>;
  frenchForms: { masculine: string; feminine: string };
  /** Synonyms and related words in either language. They are searched but never shown. */
  searchTerms: readonly string[];
  /** Suggested skills, the most typical first and certificates last. */
  skillIds: readonly SkillId[];
}

export interface SectorDefinition extends Sector {
  /** The most common jobs come first, since this order breaks ties in the search. */
  activities: Omit<Activity, 'sectorId'>[];
}
