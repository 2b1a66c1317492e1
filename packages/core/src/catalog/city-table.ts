import {
  COORDINATE_SCALE,
  type City,
  type CityArea,
  type CityTable,
  type Coordinates,
} from './city-types';
import generatedTable from './data/cities.generated.json';

export const CITY_TABLE: CityTable = generatedTable;

const citiesByRowIndex = new Map<number, City>();

function getCell<Value>(column: Value[], index: number): Value {
  const value = column[index];
  if (value === undefined) {
    throw new RangeError(`index ${index} is outside a column of length ${column.length}`);
  }
  return value;
}

export function getAreaAt(rowIndex: number): CityArea {
  return getCell(CITY_TABLE.areas, getCell(CITY_TABLE.areaIndexes, rowIndex));
}

export function getCoordinatesAt(rowIndex: number): Coordinates {
  return {
    latitude: getCell(CITY_TABLE.latitudes, rowIndex) / COORDINATE_SCALE,
    longitude: getCell(CITY_TABLE.longitudes, rowIndex) / COORDINATE_SCALE,
  };
}

function decodeRow(rowIndex: number): City {
  const id = getCell(CITY_TABLE.ids, rowIndex);
  return {
    id,
    name: getCell(CITY_TABLE.names, rowIndex),
    localizedNames: CITY_TABLE.localizedNamesById[id] ?? null,
    population: getCell(CITY_TABLE.populations, rowIndex),
    ...getCoordinatesAt(rowIndex),
    ...getAreaAt(rowIndex),
  };
}

/** Decodes a row on first use, and returns the same object afterwards. */
export function getCityAt(rowIndex: number): City {
  let city = citiesByRowIndex.get(rowIndex);
  if (!city) {
    city = decodeRow(rowIndex);
    citiesByRowIndex.set(rowIndex, city);
  }
  return city;
}
