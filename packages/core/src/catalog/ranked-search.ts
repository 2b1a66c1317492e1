import { LOCALES, type Locale } from '../locale';
import { hasWordPrefix, splitSearchWords } from './search-text';

interface SearchFields {
  /** What the item is called, in each language. */
  names: Record<Locale, readonly string[]>;
  synonyms?: readonly string[];
  /** Names of the group that the item belongs to. */
  categories?: readonly string[];
}

type Search<Item> = (query: string, locale: Locale) => Item[];

/** A match may lack these query words, and then ranks last. */
const STOP_WORDS = new Set('a and d de des du en et l la le les of'.split(' '));

/** Normalizes `text`, and drops its plural endings. */
function normalizePhrase(text: string): string {
  return splitSearchWords(text)
    .map((word) => (word.length > 3 ? word.replace(/s$/, '') : word))
    .join(' ');
}

function normalizeFields(fields: SearchFields): Required<SearchFields> {
  const { names, synonyms = [], categories = [] } = fields;
  return {
    names: { fr: names.fr.map(normalizePhrase), en: names.en.map(normalizePhrase) },
    synonyms: synonyms.map(normalizePhrase),
    categories: categories.map(normalizePhrase),
  };
}

/** Returns 0 for the best kind of match, more for weaker kinds, and -1 for no match. */
function getMatchRank(fields: Required<SearchFields>, phrase: string, locale: Locale): number {
  const words = phrase.split(' ');
  const hasAllWords = (text: string): boolean => words.every((word) => hasWordPrefix(text, word));
  const startsWithPhrase = (text: string): boolean => text.startsWith(phrase);

  const localNames = fields.names[locale];
  const allNames = LOCALES.flatMap((nameLocale) => fields.names[nameLocale]);
  const terms = [...allNames, ...fields.synonyms];
  const fullText = [...terms, ...fields.categories].join(' ');
  const requiredWords = words.filter((word, index) => index === 0 || !STOP_WORDS.has(word));
  if (!requiredWords.every((word) => hasWordPrefix(fullText, word))) return -1;

  if (allNames.includes(phrase)) return 0;
  if (localNames.some(startsWithPhrase)) return 1;
  if (fields.synonyms.includes(phrase)) return 2;
  if (localNames.some(hasAllWords)) return 3;
  if (terms.some(startsWithPhrase)) return 4;
  if (terms.some(hasAllWords)) return 5;
  return 6;
}

/**
 * Creates a search over a few hundred `items`, indexed on first use. It returns the best match
 * first, keeps the order of `items` between equal matches, and returns all for an empty query.
 */
export function createRankedSearch<Item>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
): Search<Item> {
  let entries: { item: Item; fields: Required<SearchFields> }[] | undefined;

  return (query, locale) => {
    const phrase = normalizePhrase(query);
    if (phrase === '') return [...items];

    entries ??= items.map((item) => ({ item, fields: normalizeFields(getFields(item)) }));
    return entries
      .map(({ item, fields }) => ({ item, rank: getMatchRank(fields, phrase, locale) }))
      .filter(({ rank }) => rank !== -1)
      .sort((a, b) => a.rank - b.rank)
      .map(({ item }) => item);
  };
}
