import * as z from 'zod';
import { MARKET } from '../catalog/market';
import { createParsedTextSchema } from './primitives';

const SIREN_LENGTH = 9;
/** La Poste has too many establishments for the Luhn check: their digits sum to a multiple of 5. */
const LA_POSTE_SIREN = '356000000';

function sumDigits(digits: string): number {
  return [...digits].reduce((sum, digit) => sum + Number(digit), 0);
}

function hasLuhnChecksum(digits: string): boolean {
  const products = [...digits].reverse().map((digit, index) => Number(digit) * ((index % 2) + 1));
  return sumDigits(products.join('')) % 10 === 0;
}

function parseSirenOrSiret(text: string): string | null {
  const digits = /^(?:N|NO)?(?:SIRE[NT]|RCS\p{L}*)?(\d{9}|\d{14})$/u.exec(text)?.[1];
  if (!digits) return null;
  const siren = digits.slice(0, SIREN_LENGTH);
  if (sumDigits(siren) === 0 || !hasLuhnChecksum(siren)) return null;
  const isLaPosteSiret = siren === LA_POSTE_SIREN && sumDigits(digits) % 5 === 0;
  return hasLuhnChecksum(digits) || isLaPosteSiret ? digits : null;
}

function parseCompanyNumber(text: string): string | null {
  const compactText = text.replace(/[\s\p{P}°]/gu, '').toUpperCase();
  if (MARKET.homeCountry === 'FR') return parseSirenOrSiret(compactText);
  return /^[A-Z\d]{5,20}$/.test(compactText) ? compactText : null;
}

function parseWebsite(text: string): string | null {
  const address = text.includes('://') ? text : `https://${text}`;
  // A user name in the address would disguise its host from the reviewer.
  if (/^[^/]*\/\/+[^/]*@/.test(address)) return null;
  return z.httpUrl({ normalize: true }).safeParse(address).data ?? null;
}

export const companyNumberSchema = createParsedTextSchema(parseCompanyNumber, 'invalid');

export const websiteSchema = createParsedTextSchema(parseWebsite, 'invalid');
