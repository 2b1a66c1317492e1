import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listCities } from '../../src/catalog/cities';
import { findNearestCity, getDistanceKm, listCitiesWithin } from '../../src/catalog/geography';
import { LYON, PARIS, VILLEURBANNE } from './city-fixtures';

describe('getDistanceKm', () => {
  it('measures Paris to Lyon', () => {
    expect(getDistanceKm(PARIS, LYON)).toBeCloseTo(393, 0);
  });

  it('measures across the antimeridian', () => {
    const west = { latitude: 0, longitude: 179.5 };
    const east = { latitude: 0, longitude: -179.5 };
    expect(getDistanceKm(west, east)).toBeCloseTo(111.2, 1);
  });
});

describe('listCitiesWithin', () => {
  it('returns only the city for a radius of 0', () => {
    expect(listCitiesWithin(LYON, 0)).toEqual([{ city: LYON, distanceKm: 0 }]);
  });

  it('finds Villeurbanne within 5 km of Lyon', () => {
    expect(listCitiesWithin(LYON, 5).map(({ city }) => city)).toContain(VILLEURBANNE);
  });

  it('equals a full scan sorted by distance', () => {
    const cities = listCities();
    fc.assert(
      fc.property(fc.constantFrom(...cities), fc.nat(100), (center, radiusKm) => {
        const expected = cities
          .map((city) => ({ city, distanceKm: getDistanceKm(center, city) }))
          .filter(({ distanceKm }) => distanceKm <= radiusKm)
          .sort((a, b) => a.distanceKm - b.distanceKm);
        expect(listCitiesWithin(center, radiusKm)).toEqual(expected);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('findNearestCity', () => {
  it.each([
    ['Montmartre', 'Paris', 48.8867, 2.3431],
    ['the Eiffel Tower', 'Paris', 48.8584, 2.2945],
    ['the centre of Montrouge', 'Montrouge', 48.817, 2.316],
    ['Part-Dieu station', 'Lyon', 45.7606, 4.8593],
    ['Gratte-Ciel', 'Villeurbanne', 45.77, 4.88],
    ['the Cime Caron', 'Val Thorens', 45.2633, 6.5603],
    ['New York', 'Miquelon', 40.7, -74],
  ])('maps %s to %s', (_position, expected, latitude, longitude) => {
    expect(findNearestCity({ latitude, longitude }).name).toBe(expected);
  });

  it('throws for a position that is not a number', () => {
    expect(() => findNearestCity({ latitude: NaN, longitude: 2 })).toThrow('latitude NaN');
  });
});
