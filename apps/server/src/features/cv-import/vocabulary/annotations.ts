import { hasWords } from '../line';
import { isCertainPlace, isCountryOrState, isPossiblePlace } from './places';
import {
  createAlternation,
  ITEM_SEPARATOR,
  normalizePhrase,
  splitItems,
  trimSeparators,
} from './words';

const CONTRACT_TERM = createAlternation(String.raw`cdi cdd interim stage alternance apprentissage
  extras? saisonnier saison (?:job|contrat|emploi).(?:etudiant|d.ete|saisonnier|d.apprentissage)
  temps.(?:plein|partiel) mi.temps (?:full|part).time internship seasonal temporary permanent remote
  teletravail week.ends? \d+.?(?:h|ans?|mois|semaines?|jours?|years?|yrs?|months?|mos?|weeks?)
  niveau.(?:cec.)?\d obtenue? en.cours mention.(?:assez.|tres.)?bien`);
const CONTRACT_TERMS = new RegExp(`^(?:en )?${CONTRACT_TERM}(?: (?:de |a )?${CONTRACT_TERM})*$`);
/** France Travail states levels such as "CAP, BEP et équivalents". */
const DIPLOMA_LEVEL = / (?:et|ou) équivalents?$/;
const TRAILING_PARENTHESES = /\s*\(([^()]*)\)$/;
const PROPER_NOUN = /^\p{Lu}[\p{L}-]+(?: \p{Lu}[\p{L}-]+)?$/u;

/** Tests for a contract type, duration or grade, such as "CDD 6 mois". */
export function isContractTerm(text: string): boolean {
  return CONTRACT_TERMS.test(normalizePhrase(text));
}

/** Tests whether `text` only says where or on what terms, and so is no title or organization. */
export function isAnnotation(text: string): boolean {
  const isAnnotationItem = (item: string): boolean =>
    !hasWords(item) || isContractTerm(item) || isCertainPlace(item);
  return (
    isCertainPlace(text) || DIPLOMA_LEVEL.test(text) || splitItems(text).every(isAnnotationItem)
  );
}

export function removeTrailingItems(text: string, isRemovable: (item: string) => boolean): string {
  const separator = [...text.matchAll(ITEM_SEPARATOR)].at(-1);
  if (!separator) return text;
  const lastItem = trimSeparators(text.slice(separator.index));
  const isInParentheses = /^[^(]*\)/.test(lastItem);
  if (isInParentheses || !isRemovable(lastItem)) return text;
  return removeTrailingItems(text.slice(0, separator.index), isRemovable);
}

/** Converts "Le Bistrot, Lyon (69) – CDD" or "Acme (London, UK)" to the name alone. */
export function removeTrailingAnnotations(text: string): string {
  const items = splitItems(text);
  const isRemovable = (item: string): boolean => {
    // A name before a country is a city, whether the catalogue has it or not.
    const isCityAbroad =
      PROPER_NOUN.test(item) && isCountryOrState(items[items.lastIndexOf(item) + 1] ?? '');
    return isContractTerm(item) || isPossiblePlace(item) || isCityAbroad;
  };
  const name = removeTrailingItems(text, isRemovable).replace(
    TRAILING_PARENTHESES,
    (match, content: string) => (splitItems(content).some(isRemovable) ? '' : match),
  );
  return removeTrailingItems(name, isRemovable).replace(
    / (?:à|in) (.+)$/,
    (match, place: string) => (isPossiblePlace(place) ? '' : match),
  );
}
