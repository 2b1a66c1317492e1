import type { Locale } from '../locale';
import { ACTIVITIES, SECTORS, type Activity } from './activities';
import { createRankedSearch } from './ranked-search';

/** The ending in "serveur(se)" or "serveur·se", closed or still being typed. */
const GENDER_SUFFIX_PATTERN = /(\S)[(·][^\s)-]*\)?/g;
const GENDER_MARKER_PATTERN = /\b(h\/f|f\/h)\b/gi;

const searchByRank = createRankedSearch(ACTIVITIES, (activity) => ({
  names: { fr: Object.values(activity.frenchForms), en: [activity.name.en] },
  synonyms: activity.searchTerms,
  categories: SECTORS.filter((sector) => sector.id === activity.sectorId).flatMap((sector) =>
    Object.values(sector.name),
  ),
}));

/** Matches `query` in both languages, best first. An empty query returns every activity. */
export function searchActivities(query: string, locale: Locale): Activity[] {
  const jobTitle = query.replace(GENDER_MARKER_PATTERN, '').replace(GENDER_SUFFIX_PATTERN, '$1');
  return searchByRank(jobTitle, locale);
}
