import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listCities } from '../../src/catalog/cities';
import { searchCities } from '../../src/catalog/city-search';

function searchLabels(query: string, limit: number) {
  return searchCities(query, limit).map(
    (city) => `${city.name} ${city.department?.code ?? city.country}`,
  );
}

describe('searchCities', () => {
  it.each([
    ['st etienne', 'Saint-Étienne 42'],
    ['St-Étienne', 'Saint-Étienne 42'],
    ['SAINT ETIENNE', 'Saint-Étienne 42'],
    ['ste foy', 'Sainte-Foy-lès-Lyon 69'],
    ['l hay les roses', "L'Haÿ-les-Roses 94"],
    ['L’Haÿ-les-Roses', "L'Haÿ-les-Roses 94"],
    ['lhay les roses', "L'Haÿ-les-Roses 94"],
    ['villeneuve dascq', "Villeneuve-d'Ascq 59"],
    ['vandoeuvre', 'Vandœuvre-lès-Nancy 54'],
    ['aix', 'Aix-en-Provence 13'],
    ['havre', 'Le Havre 76'],
    ['meribel', 'Méribel 73'],
    ['bruxelles', 'Brussels BE'],
    ['münchen', 'Munich DE'],
    ['saint denis', 'Saint-Denis 974'],
    ['saint denis 93', 'Saint-Denis 93'],
    ['93200 St Denis', 'Saint-Denis 93'],
    ['2b', 'Bastia 2B'],
    ['20000 ajaccio', 'Ajaccio 2A'],
    ['paris 8', 'Paris 75'],
    ['Paris 15ème arrondissement', 'Paris 75'],
    ['marseille 11', 'Marseille 13'],
    ['mazargues', 'Marseille 13'],
    ['la défense', 'Puteaux 92'],
    ['alpe d huez', 'Huez 38'],
  ])('ranks first for "%s": %s', (query, expected) => {
    expect(searchLabels(query, 20)[0]).toBe(expected);
  });

  it('returns the largest cities of the home country for an empty query', () => {
    expect(searchLabels(' ', 3)).toEqual(['Paris 75', 'Marseille 13', 'Lyon 69']);
  });

  it('orders name matches by population', () => {
    expect(searchLabels('tou', 3)).toEqual(['Toulouse 31', 'Toulon 83', 'Tours 37']);
  });

  it('lists a match by translation after the matches by name', () => {
    const labels = searchLabels('valence', 50);
    expect([labels[0], labels.at(-1)]).toEqual(['Valence 26', 'Valencia ES']);
  });

  it('treats a lone "st" as the start of a name', () => {
    expect(searchLabels('st', 3)).toContain('Strasbourg 67');
  });

  it('keeps a small town typed in full within the limit', () => {
    expect(searchLabels('bou', 2)).toEqual(['Boulogne-Billancourt 92', 'Bou 45']);
  });

  it('finds any city by its name and department', () => {
    fc.assert(
      fc.property(fc.constantFrom(...listCities()), (city) => {
        expect(searchCities(`${city.name} ${city.department?.code ?? ''}`, 3)).toContain(city);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it.each(['zzzz', '*', '|', '999', 'constructor', '東京'])('returns nothing for "%s"', (query) => {
    expect(searchCities(query, 20)).toEqual([]);
  });
});
