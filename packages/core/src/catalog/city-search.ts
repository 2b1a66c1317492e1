import { CITY_TABLE, getAreaAt, getCityAt } from './city-table';
import type { City, CityArea } from './city-types';
import { MARKET } from './market';
import { hasWordPrefix, normalizeSearchText, splitSearchWords } from './search-text';

type AreaPredicate = (area: CityArea) => boolean;

interface SearchIndex {
  /** Normalized names, by row index. */
  names: string[];
  aliases: { rowIndex: number; name: string }[];
}

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['stes', 'saintes'],
]);

/** Without this rule "marseille 11" would mean Marseillette, in department 11. */
const ARRONDISSEMENT_PATTERN = /^(paris|lyon|marseille) \d.*/;
/** An elided article typed without its apostrophe, as in "villeneuve dascq". */
const ELISION_PATTERN = /\b([dl])(?=[aehiouy][a-z]{2})/g;

let searchIndex: SearchIndex | undefined;

function buildSearchIndex(): SearchIndex {
  return {
    // One call for all names: on Hermes each `String.normalize` call crosses into the platform.
    names: normalizeSearchText(CITY_TABLE.names.join('|')).split('|'),
    aliases: CITY_TABLE.aliases.map(({ rowIndex, name }) => ({
      rowIndex,
      name: normalizeSearchText(name),
    })),
  };
}

/** Builds the index on first use. Calling it early keeps that work out of the first search. */
export function loadCitySearchIndex(): SearchIndex {
  searchIndex ??= buildSearchIndex();
  return searchIndex;
}

/** A lone `st` is left as typed, since it also starts "Strasbourg". */
function expandAbbreviations(words: string[]): string[] {
  return words.length > 1 ? words.map((word) => ABBREVIATIONS.get(word) ?? word) : words;
}

/** `number` is a department code, the start of one, or a postcode. */
function isInDepartment({ department }: CityArea, number: string): boolean {
  if (!department) return false;
  return department.code.startsWith(number) || number.startsWith(department.code);
}

function listLargestCities(isInArea: AreaPredicate, limit: number): City[] {
  const cities: City[] = [];
  for (let rowIndex = 0; rowIndex < CITY_TABLE.ids.length && cities.length < limit; rowIndex++) {
    if (isInArea(getAreaAt(rowIndex))) cities.push(getCityAt(rowIndex));
  }
  return cities;
}

function listIndexesOf(names: string[], name: string): number[] {
  const indexes: number[] = [];
  for (let index = names.indexOf(name); index !== -1; index = names.indexOf(name, index + 1)) {
    indexes.push(index);
  }
  return indexes;
}

function searchArea(words: string[], isInArea: AreaPredicate, limit: number): City[] {
  const [longestWord] = [...words].sort((a, b) => b.length - a.length);
  if (longestWord === undefined) return listLargestCities(isInArea, limit);

  const fullName = words.join(' ');
  const matchingRows = new Set<number>();
  const exactRows = new Set<number>();

  const collectMatch = (name: string, rowIndex: number): void => {
    const isExact = name === fullName;
    // Cheap rejection first, since this can run for every row on a keystroke.
    if (!isExact && (matchingRows.size >= limit || !name.includes(longestWord))) return;
    if (!words.every((word) => hasWordPrefix(name, word))) return;
    if (!isInArea(getAreaAt(rowIndex))) return;
    matchingRows.add(rowIndex);
    if (isExact) exactRows.add(rowIndex);
  };

  const { names, aliases } = loadCitySearchIndex();
  for (let rowIndex = 0; rowIndex < names.length && matchingRows.size < limit; rowIndex++) {
    collectMatch(names[rowIndex] ?? '', rowIndex);
  }
  for (const rowIndex of listIndexesOf(names, fullName)) collectMatch(fullName, rowIndex);
  aliases.forEach(({ name, rowIndex }) => collectMatch(name, rowIndex));

  const keptRows = new Set([...new Set([...exactRows, ...matchingRows])].slice(0, limit));
  return [...matchingRows].filter((rowIndex) => keptRows.has(rowIndex)).map(getCityAt);
}

/** A number in `searchText` selects a department, and is ignored if that leaves no match. */
function searchByNameAndNumber(searchText: string, limit: number): City[] {
  const words = splitSearchWords(searchText);
  const number = words.find((word) => /^\d/.test(word));
  const nameWords = expandAbbreviations(words.filter((word) => word !== number));
  if (number !== undefined) {
    const code = number.toUpperCase();
    const cities = searchArea(nameWords, (area) => isInDepartment(area, code), limit);
    if (cities.length > 0 || nameWords.length === 0) return cities;
  }
  return searchArea(nameWords, () => true, limit);
}

/**
 * Returns up to `limit` cities in which each word of `query` starts a word of the name, largest
 * first, followed by those that match only by an alias. A name typed in full is never cut off by
 * partial matches. An empty query returns the largest cities of the home country.
 */
export function searchCities(query: string, limit: number): City[] {
  const searchText = normalizeSearchText(query).replace(ARRONDISSEMENT_PATTERN, '$1');
  if (searchText === '') {
    return listLargestCities((area) => area.country === MARKET.homeCountry, limit);
  }

  const cities = searchByNameAndNumber(searchText, limit);
  const separatedText = searchText.replace(ELISION_PATTERN, '$1 ');
  if (cities.length > 0 || separatedText === searchText) return cities;
  return searchByNameAndNumber(separatedText, limit);
}
