const EMAIL_OR_LINK = /\w@[\w-]+\.\w|https?:\/\/|www\.|\.(?:com|fr)\//i;
const PHONE_NUMBER = /(?:\+\d|\b0[1-9])(?:[ .()-]{0,2}\d){8,}/;
const MAX_WORD_COUNT = 12;

/** Tests whether `text` gives an email, link or phone number, and is not a paragraph of prose. */
export function isContactDetail(text: string): boolean {
  const wordCount = text.split(/\s+/).filter((word) => /\p{L}/u.test(word)).length;
  return wordCount <= MAX_WORD_COUNT && (EMAIL_OR_LINK.test(text) || PHONE_NUMBER.test(text));
}
