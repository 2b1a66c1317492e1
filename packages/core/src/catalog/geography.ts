import { CITY_TABLE, getCityAt, getCoordinatesAt } from './city-table';
import { COORDINATE_SCALE, type City, type Coordinates } from './city-types';

interface NearbyCity {
  city: City;
  distanceKm: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** The density of Paris, so that estimated city limits err on the small side. */
const URBAN_POPULATION_PER_KM2 = 20_000;
/** Radii tried in turn by `findNearestCity`. The last one covers the globe. */
const SEARCH_RADII_KM = [25, 250, 2500, 25_000];

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceKm(a: Coordinates, b: Coordinates): number {
  const latitudeSine = Math.sin(((b.latitude - a.latitude) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((b.longitude - a.longitude) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(a.latitude * RADIANS_PER_DEGREE) * Math.cos(b.latitude * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the cities at most `radiusKm` from `center`, nearest first. A city includes itself. */
export function listCitiesWithin(center: Coordinates, radiusKm: number): NearbyCity[] {
  const radiusDegrees = radiusKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
  const minLatitude = Math.floor((center.latitude - radiusDegrees) * COORDINATE_SCALE);
  const maxLatitude = Math.ceil((center.latitude + radiusDegrees) * COORDINATE_SCALE);

  const nearbyCities: NearbyCity[] = [];
  CITY_TABLE.latitudes.forEach((latitude, rowIndex) => {
    if (latitude < minLatitude || latitude > maxLatitude) return;
    const distanceKm = getDistanceKm(center, getCoordinatesAt(rowIndex));
    if (distanceKm <= radiusKm) nearbyCities.push({ city: getCityAt(rowIndex), distanceKm });
  });
  return nearbyCities.sort((a, b) => a.distanceKm - b.distanceKm);
}

/** Returns the distance as a share of the city's estimated radius: below 1 is inside the city. */
function getRelativeDistance({ city, distanceKm }: NearbyCity): number {
  return distanceKm / Math.sqrt(city.population / URBAN_POPULATION_PER_KM2 / Math.PI);
}

/**
 * Returns the city whose estimated limits contain `position`, or else the one with the nearest
 * centre. Centres alone would place Montmartre in Saint-Ouen instead of Paris.
 */
export function findNearestCity(position: Coordinates): City {
  for (const radiusKm of SEARCH_RADII_KM) {
    const nearbyCities = listCitiesWithin(position, radiusKm);
    const containingCities = nearbyCities
      .filter((nearbyCity) => getRelativeDistance(nearbyCity) < 1)
      .sort((a, b) => getRelativeDistance(a) - getRelativeDistance(b));
    const nearest = containingCities[0] ?? nearbyCities[0];
    if (nearest) return nearest.city;
  }
  throw new RangeError(
    `Invalid position: latitude ${position.latitude}, longitude ${position.longitude}`,
  );
}
