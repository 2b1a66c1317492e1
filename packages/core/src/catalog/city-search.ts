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

function searchArea(words: string[], isInArea: AreaPredicate, limit: number): City[] {
  const [longestWord] = [...words].sort((a, b) => b.length - a.length);
  if (longestWord === undefined) return listLargestCities(isInArea, limit);

  const fullName = words.join(' ');
  const matchingRows = new Set<number>();
  const exactRows = new Set<number>();

  function collectMatch(name: string, rowIndex: number): void {
    const isExact = name === fullName;
    if (!isExact && (matchingRows.size >= limit || !name.includes(longestWord ?? ''))) return;
    if (!words.every((word) => hasWordPrefix(name, word))) return;
    if (!isInArea(getAreaAt(rowIndex))) return;
    matchingRows.add(rowIndex);
    if (isExact) exactRows.add(rowIndex);
  }

  searchIndex ??= buildSearchIndex();
  searchIndex.names.forEach(collectMatch);
  searchIndex.aliases.forEach(({ name, rowIndex }) => collectMatch(name, rowIndex));

  const keptRows = new Set([...new Set([...exactRows, ...matchingRows])].slice(0, limit));
  return [...matchingRows].filter((rowIndex) => keptRows.has(rowIndex)).map(getCityAt);
}

/**
 * Returns up to `limit` cities in which each word of `query` starts a word of the name, largest
 * first, followed by those that match only by an alias. A name typed in full is never cut off by
 * partial matches. A number narrows the search to a department, and is ignored if that finds
 * nothing, as with the arrondissement in "paris 15".
 */
export function searchCities(query: string, limit: number): City[] {
  const queryWords = splitSearchWords(query);
  if (queryWords.length === 0) {
    return listLargestCities((area) => area.country === MARKET.homeCountry, limit);
  }

  const number = queryWords.find((word) => /^\d/.test(word));
  const nameWords = expandAbbreviations(queryWords.filter((word) => word !== number));
  if (number !== undefined) {
    const code = number.toUpperCase();
    const cities = searchArea(nameWords, (area) => isInDepartment(area, code), limit);
    if (cities.length > 0 || nameWords.length === 0) return cities;
  }
  return searchArea(nameWords, () => true, limit);
}
