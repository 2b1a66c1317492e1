import { describe, expect, it } from 'vitest';
import { describeCityArea, findCity, getCityName, listCities } from '../../src/catalog/cities';
import { MARKET } from '../../src/catalog/market';
import { BRUSSELS, LYON, PARIS, VILLEURBANNE } from './city-fixtures';

const cities = listCities();
const cityNames = cities.map(({ name }) => name);

describe('cities', () => {
  it('uses GeoNames ids', () => {
    expect([PARIS.name, LYON.name, VILLEURBANNE.name]).toEqual(['Paris', 'Lyon', 'Villeurbanne']);
  });

  it('decodes every field', () => {
    expect(LYON).toEqual({
      id: 2996944,
      name: 'Lyon',
      localizedNames: null,
      country: 'FR',
      department: { code: '69', name: 'Rhône' },
      latitude: 45.748,
      longitude: 4.847,
      population: 522969,
      timeZone: 'Europe/Paris',
    });
  });

  it('finds nothing for an unknown id', () => {
    expect(findCity(1)).toBeUndefined();
  });

  it('lists cities by descending population', () => {
    const populations = cities.map(({ population }) => population);
    expect(populations).toEqual(populations.toSorted((a, b) => b - a));
  });

  it.each(['Val Thorens', 'Méribel', 'Mouxy', 'Tassin-la-Demi-Lune'])('includes %s', (name) => {
    expect(cityNames).toContain(name);
  });

  it('excludes arrondissements', () => {
    expect(cityNames.filter((name) => /\d|^(Paris|Lyon|Marseille) /.test(name))).toEqual([]);
  });

  it.each(['Mazargues', 'La Defense', 'Chamartín'])('excludes the district %s', (name) => {
    expect(cityNames).not.toContain(name);
  });

  it('includes foreign cities only above 50,000 people', () => {
    expect(cities.filter((city) => city.country !== 'FR' && city.population <= 50_000)).toEqual([]);
  });

  it('gives every French place a department', () => {
    expect(cities.filter((city) => city.country === 'FR' && !city.department)).toEqual([]);
  });

  it.each([
    ['Pointe-à-Pitre', '971', 'America/Guadeloupe'],
    ['Fort-de-France', '972', 'America/Martinique'],
    ['Cayenne', '973', 'America/Cayenne'],
    ['Le Tampon', '974', 'Indian/Reunion'],
    ['Mamoudzou', '976', 'Indian/Mayotte'],
  ])('places %s in French department %s and time zone %s', (name, code, timeZone) => {
    const city = cities.find((candidate) => candidate.name === name);
    expect(city).toMatchObject({ country: 'FR', department: { code }, timeZone });
  });
});

describe('city labels', () => {
  it('translates a name that differs between locales', () => {
    expect(getCityName(BRUSSELS, 'fr')).toBe('Bruxelles');
    expect(getCityName(BRUSSELS, 'en')).toBe('Brussels');
  });

  it('keeps a name that has no translation', () => {
    expect(getCityName(LYON, 'en')).toBe('Lyon');
  });

  it('describes a French city by its department', () => {
    expect(describeCityArea(LYON, 'en')).toBe('Rhône (69)');
  });

  it('describes a foreign city by its country', () => {
    expect(describeCityArea(BRUSSELS, 'fr')).toBe('Belgique');
    expect(describeCityArea(BRUSSELS, 'en')).toBe('Belgium');
  });
});

describe('MARKET', () => {
  it('is France, in euros', () => {
    expect(MARKET).toEqual({ homeCountry: 'FR', currency: 'EUR', timeZone: 'Europe/Paris' });
  });
});
