import { findCity } from '../../src/catalog/cities';

export const PARIS = findCity(2988507)!;
export const LYON = findCity(2996944)!;
export const VILLEURBANNE = findCity(2968254)!;
export const BRUSSELS = findCity(2800866)!;
