/** GeoNames ids. */
export const CITY_IDS = {
  paris: 2988507,
  lyon: 2996944,
  marseille: 2995469,
  toulouse: 2972315,
  bordeaux: 3031582,
  lille: 2998324,
  nice: 2990440,
  nantes: 2990969,
  strasbourg: 2973783,
  montpellier: 2992166,
  rennes: 2983990,
};

/** Each area is a city with its suburbs. */
export const AREAS = [
  { cityId: CITY_IDS.lyon, candidateCount: 650 },
  { cityId: CITY_IDS.paris, candidateCount: 800 },
  { cityId: CITY_IDS.marseille, candidateCount: 300 },
  { cityId: CITY_IDS.toulouse, candidateCount: 200 },
  { cityId: CITY_IDS.bordeaux, candidateCount: 200 },
  { cityId: CITY_IDS.lille, candidateCount: 200 },
  { cityId: CITY_IDS.nice, candidateCount: 150 },
  { cityId: CITY_IDS.nantes, candidateCount: 150 },
  { cityId: CITY_IDS.strasbourg, candidateCount: 100 },
  { cityId: CITY_IDS.montpellier, candidateCount: 100 },
  { cityId: CITY_IDS.rennes, candidateCount: 100 },
];
