import { DEFAULT_PHONE_COUNTRY } from '@onhand/core/validation/phone';
import { getCountryCallingCode } from 'libphonenumber-js/min';
import exampleNumbers from 'libphonenumber-js/mobile/examples';

// Anonymous requests run these patterns on whole CVs, so each must take linear time.
// libphonenumber's finder parses every group of digits, and is too slow for that.

const MASK = '•••';
const FULL_WIDTH_CHARACTERS = /[\u3000\uff01-\uff5e]+/g;

const LOCAL_PART_CHARACTER = String.raw`[\p{L}\d._%+-]`;
const AT_SIGN = String.raw`\p{Zs}?(?:@|\(at\)|\[at\])\p{Zs}?`;
/** Before any other word, a dot with a space ends a sentence. */
const SPACED_SUFFIX = String.raw`\p{Zs}?\.\p{Zs}?(?:com|net|org|eu|fr|be|ch|co|uk)(?!\p{L})`;
const DOMAIN = String.raw`[\p{L}\d-]+(?:\.[\p{L}\d-]+|${SPACED_SUFFIX})+`;
/** Without the lookbehind, a long word is scanned again from each of its characters. */
const EMAIL = new RegExp(
  `(?<!${LOCAL_PART_CHARACTER})(?:${LOCAL_PART_CHARACTER}+${AT_SIGN}${DOMAIN})+`,
  'giu',
);

/** Five digit pairs around any one separator. */
const DIGIT_PAIRS = /(?<!\d)0\d([^\p{L}\d]{0,3})\d{2}(?:\1\d{2}){3}(?!\d)/gu;

const SEPARATOR = String.raw`[\p{Zs}\p{Pd}\p{Cf}./()]{0,3}`;
const MONTH = '(?:0[1-9]|1[0-2])';
const YEAR = String.raw`(?:19|20)\d{2}`;
const NOT_A_DATE = String.raw`(?!\b(?:${MONTH}[/.-]|${YEAR}\b${SEPARATOR})${YEAR}\b)`;
const NEXT_DIGIT = String.raw`(?:${SEPARATOR}\d)`;
const INTERNATIONAL_PREFIX = String.raw`(?:\((?=\+?\d{1,5}\)))?(?:\+|00)${SEPARATOR}`;
const HOME_CALLING_CODE = getCountryCallingCode(DEFAULT_PHONE_COUNTRY);
const HOME_PREFIX = `(?:(?:${INTERNATIONAL_PREFIX})?${HOME_CALLING_CODE}(?:${SEPARATOR}0)?|0)`;
const HOME_DIGIT_COUNT = exampleNumbers[DEFAULT_PHONE_COUNTRY].length;
const PHONE_FORMATS = [
  // "0612 345 678", "+33 (0)6 12 34 56 78"
  `${HOME_PREFIX}${SEPARATOR}[1-9]${NEXT_DIGIT}{${HOME_DIGIT_COUNT - 1}}`,
  // "+32 470 12 34 56", but not "Bac+2 2018-2020"
  String.raw`${INTERNATIONAL_PREFIX}${NOT_A_DATE}[1-9](?:${SEPARATOR}${NOT_A_DATE}\d){8,14}`,
  // Without a prefix, only groupings that amounts do not have: "612345678", "6 12 34 56 78"
  String.raw`[1-9]\d{${HOME_DIGIT_COUNT - 1}}`,
  String.raw`[1-9](?:[ .]\d{2}){4}`,
];

const DATE_FORMATS = [
  // "03/2021", "01-15.06.2023", but not the start of "06.2012.3456"
  String.raw`(?:\d{1,2}\b${SEPARATOR}){0,2}${MONTH}[/.-]${YEAR}(?![/.-](?!${YEAR})\d{4})`,
  // "01/06/23 - 30/09/23", "09.00-12.00"
  String.raw`\d{1,2}(?:[/.]\d{2}){1,2}[\p{Zs}\p{Pd}]{1,3}\d{1,2}(?:[/.]\d{2}){1,2}`,
];

/** Dates are matched to be skipped, since "03/2021 - 2022" has the digits of a French number. */
const DATE_OR_PHONE = new RegExp(
  String.raw`(?<!\d)(?:(?<date>${DATE_FORMATS.join('|')})|${PHONE_FORMATS.join('|')})(?!\d)`,
  'gu',
);

/** Hides phone numbers and emails in free text, which would bypass the phone reveal rules. */
export function maskContactDetails(text: string): string {
  return [EMAIL, DIGIT_PAIRS, DATE_OR_PHONE].reduce(maskMatches, text);
}

function maskMatches(text: string, pattern: RegExp): string {
  // This keeps the length, so an index in normalizedText is also an index in text.
  const normalizedText = text.replace(FULL_WIDTH_CHARACTERS, (match) => match.normalize('NFKC'));
  let maskedText = '';
  let endIndex = 0;
  for (const match of normalizedText.matchAll(pattern)) {
    if (match.groups?.date) continue;
    maskedText += text.slice(endIndex, match.index) + MASK;
    endIndex = match.index + match[0].length;
  }
  return maskedText + text.slice(endIndex);
}
