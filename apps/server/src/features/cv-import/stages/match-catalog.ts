import { ACTIVITIES } from '@onhand/core/catalog/activities';
import type { City } from '@onhand/core/catalog/cities';
import { CONTRACT_TYPES, type ContractType } from '@onhand/core/cv/content';
import { listCitiesNamed } from '../vocabulary/places';
import { createAlternation, normalizePhrase, splitItems } from '../vocabulary/words';

/** Words that do not change which activity a title names. */
const TITLE_QUALIFIER = new RegExp(
  `\\b${createAlternation(`polyvalente? experimentee? confirmee? qualifiee? debutante? saisonniere?
    apprentie? stagiaire benevole (?:en.)?extra junior senior experienced (?:part|full).time h.f`)}\\b`,
  'g',
);

const CONTRACT_PATTERNS: Record<ContractType, RegExp> = {
  long_term: /\b(?:cdi|permanent|long term)\b/,
  short_term: /\b(?:cdd|extras?|interim|temporary|short term|fixed term)\b/,
  freelance: /\b(?:freelance|auto entrepreneur)\b/,
  seasonal: /\b(?:saisonnier|job d ete|seasonal|summer job)\b/,
  internship: /\b(?:stage|internship)\b/,
};
const JOB_SEARCH =
  /\b(?:(?:re)?cherche|souhaite|disponible|looking for|seeking|available|^contra[ct]+s?)\b.*/;
const NEGATION = /\b(?:pas|sauf|hors|not|no|except)\b.*/;

const ADDRESS_LABEL =
  /^(?:adresse|address|ville|city|lieu|location|mobilit[ée]|j['’]habite à)\s*:?/i;
/** Apt is also a town. */
const APARTMENT_NUMBER = /^apt\.? #?\d{1,4}\b/i;
const BIRTH_DETAILS = /(?<!\p{L})(?:n[ée]\(?e?\)? (?:le|à|en)|naissance|born)[^\t|·•]*/iu;
/** Without a postcode, the name of a smaller place is as likely to be a surname or a common word. */
const MIN_POPULATION_WITHOUT_POSTCODE = 5000;
const MIN_DOMINANT_POPULATION_RATIO = 10;

function toTitleKey(title: string): string {
  const phrase = normalizePhrase(title.replace(/\([^)]*\)|·\p{Ll}+/gu, ''));
  return normalizePhrase(phrase.replace(TITLE_QUALIFIER, ''));
}

const ACTIVITY_KEYS = ACTIVITIES.map(({ id, name, frenchForms, searchTerms }) => ({
  id,
  names: [...Object.values(name), ...Object.values(frenchForms)].map(toTitleKey),
  synonyms: searchTerms.map(toTitleKey),
}));

/** Returns the activities that an item of `text` names exactly and unambiguously. */
export function matchActivityIds(text: string): number[] {
  return splitItems(text)
    .map(toTitleKey)
    .filter(Boolean)
    .flatMap((key) => {
      const nameMatches = ACTIVITY_KEYS.filter(({ names }) => names.includes(key));
      const matches =
        nameMatches.length > 0
          ? nameMatches
          : ACTIVITY_KEYS.filter(({ synonyms }) => synonyms.includes(key));
      return matches.length === 1 ? matches.map(({ id }) => id) : [];
    });
}

/** Returns the cities that an address line identifies unambiguously. */
export function matchCityIds(text: string): number[] {
  const regionCode = /, ([A-Z]{2})\b/.exec(text)?.[1];
  const areaNumber = /\b\d{5}\b|(?<=\()\d{2,3}(?=\))/.exec(text)?.[0];
  return splitItems(text.replace(ADDRESS_LABEL, '').replace(BIRTH_DETAILS, '')).flatMap((item) => {
    if (APARTMENT_NUMBER.test(item)) return [];
    const cities = listCitiesNamed(item.replace(/^.*\b\d{5} (?=\p{L})|\(.*\)/gu, ''));
    const city = chooseCity(
      cities.filter(({ country }) => !regionCode || country === regionCode),
      areaNumber,
    );
    return city ? [city.id] : [];
  });
}

function chooseCity(cities: City[], areaNumber: string | undefined): City | undefined {
  const cityInDepartment = cities.find(
    ({ department }) => department && areaNumber?.startsWith(department.code),
  );
  if (cityInDepartment) return cityInDepartment;
  const [largest, secondLargest] = cities;
  const minPopulation = Math.max(
    MIN_POPULATION_WITHOUT_POSTCODE,
    (secondLargest?.population ?? 0) * MIN_DOMINANT_POPULATION_RATIO,
  );
  return largest && largest.population >= minPopulation ? largest : undefined;
}

/** Returns the contract types that the writer asks for, as opposed to those of past jobs. */
export function matchContractTypes(texts: string[]): ContractType[] {
  const requests = texts
    .flatMap((text) => text.split(/[.!\n]/))
    .map((sentence) => JOB_SEARCH.exec(normalizePhrase(sentence).replace(NEGATION, ''))?.[0] ?? '');
  return CONTRACT_TYPES.filter((type) =>
    requests.some((request) => CONTRACT_PATTERNS[type].test(request)),
  );
}
