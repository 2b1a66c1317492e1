import { DEFAULT_PHONE_COUNTRY } from '@onhand/core/validation/phone';
import { findPhoneNumbersInText } from 'libphonenumber-js/min';

const MASK = '•••';
const EMAIL = /[\p{L}\d._%+-]+ ?(?:@|\(at\)|\[at\]) ?[\p{L}\d-]+(?:\.[\p{L}\d-]+)+/giu;
/** Five digit pairs. libphonenumber misses them when split by "/" or joined to a word. */
const DIGIT_PAIRS = /(?<!\d)0\d([^\p{L}\d]{0,3})\d{2}(?:\1\d{2}){3}(?!\d)/gu;
/** "03/2021 - 2022" has the digits of a valid French number. */
const MONTH_AND_YEAR = /^\(?\d{2}[/.-](?:19|20)\d{2}\b/;

/** Hides phone numbers and emails in free text, which would bypass the phone reveal rules. */
export function maskContactDetails(text: string): string {
  let maskedText = text.replace(EMAIL, MASK).replace(DIGIT_PAIRS, MASK);
  const matches = findPhoneNumbersInText(maskedText, DEFAULT_PHONE_COUNTRY);
  for (const { startsAt, endsAt } of matches.reverse()) {
    if (MONTH_AND_YEAR.test(maskedText.slice(startsAt, endsAt))) continue;
    maskedText = maskedText.slice(0, startsAt) + MASK + maskedText.slice(endsAt);
  }
  return maskedText;
}
