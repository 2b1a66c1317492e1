import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { MARKET } from '../catalog/market';
import { createParsedTextSchema } from './primitives';

/** The country of numbers typed without an international prefix. */
export const DEFAULT_PHONE_COUNTRY = MARKET.homeCountry as CountryCode;

/** Overseas numbers are dialled like mainland ones, but have country codes of their own. */
const FRENCH_OVERSEAS_RANGES = [
  // 06 39 98 is not Mayotte's: it is the mainland range reserved for fiction.
  { pattern: /^\+33(?=26[239]|639(?!98)|69[23])/, countryCode: '+262' },
  { pattern: /^\+33(?=590|69[01])/, countryCode: '+590' },
  { pattern: /^\+33(?=[56]94)/, countryCode: '+594' },
  { pattern: /^\+33(?=596|69[67])/, countryCode: '+596' },
];

/** Converts "06.12.34.56.78" or "+33 (0)6 12 34 56 78" to E.164. */
function parsePhone(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, DEFAULT_PHONE_COUNTRY);
  if (!phoneNumber?.isValid()) return null;
  const { number } = phoneNumber;
  const range = FRENCH_OVERSEAS_RANGES.find(({ pattern }) => pattern.test(number));
  return range ? number.replace(range.pattern, range.countryCode) : number;
}

export const phoneSchema = createParsedTextSchema(parsePhone, 'invalid_phone');

/** Formats an E.164 number for display: national in the home country, international otherwise. */
export function formatPhone(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  return phoneNumber.country === DEFAULT_PHONE_COUNTRY
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
