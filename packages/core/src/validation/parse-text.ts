import { cleanLine, cleanMultilineText, countCodePoints } from '../text/clean';
import type { FieldError } from './field-errors';

/** Control characters except tab and line feed, and unpaired surrogates. */
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f-\u009f\ud800-\udfff]/u;
/** Joiners, fillers and the blank Braille pattern draw nothing on their own. */
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;

export interface TextOptions {
  minLength?: number;
  maxLength: number;
  isMultiline?: boolean;
}

type TextResult = { text: string; error?: undefined } | { error: FieldError };

/** Cleans text typed by a user, and checks it. Lengths count code points, after cleaning. */
export function parseText(
  input: string,
  { minLength = 0, maxLength, isMultiline = false }: TextOptions,
): TextResult {
  const cleanText = isMultiline ? cleanMultilineText(input) : cleanLine(input);
  const text = VISIBLE_CHARACTER.test(cleanText) ? cleanText : '';
  const length = countCodePoints(text);
  if (UNSTORABLE_CHARACTERS.test(text)) return { error: { code: 'invalid_characters' } };
  if (length === 0 && minLength > 0) return { error: { code: 'required' } };
  if (length < minLength) return { error: { code: 'too_short', limit: minLength } };
  if (length > maxLength) return { error: { code: 'too_long', limit: maxLength } };
  return { text };
}
