import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { MARKET } from '../catalog/market';
import { createParsedTextSchema } from './primitives';

/** The country of numbers typed without an international prefix. */
export const DEFAULT_PHONE_COUNTRY = MARKET.homeCountry as CountryCode;

/** Converts "06.12.34.56.78" or "+33 (0)6 12 34 56 78" to E.164. */
function parsePhone(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, DEFAULT_PHONE_COUNTRY);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export const phoneSchema = createParsedTextSchema(parsePhone, 'invalid_phone');

/** Formats an E.164 number for display: national at home, international otherwise. */
export function formatPhone(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  return phoneNumber.country === DEFAULT_PHONE_COUNTRY
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
