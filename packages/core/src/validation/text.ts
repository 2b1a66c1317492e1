import * as z from 'zod';
import { cleanLine, cleanMultilineText, countCodePoints } from '../text/clean';
import { rejectField } from './field-errors';

/** Control characters except tab and line feed, and unpaired surrogates. */
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f-\u009f\ud800-\udfff]/u;
/** Joiners, fillers and the blank Braille pattern draw nothing on their own. */
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;

interface TextOptions {
  minLength?: number;
  maxLength: number;
  isMultiline?: boolean;
}

/** Text typed by a user. Lengths count code points, after cleaning. */
export function createTextSchema({
  minLength = 0,
  maxLength,
  isMultiline = false,
}: TextOptions): z.ZodType<string, string> {
  return z
    .string()
    .meta({ minLength, maxLength })
    .transform((input, context) => {
      const cleanText = isMultiline ? cleanMultilineText(input) : cleanLine(input);
      const text = VISIBLE_CHARACTER.test(cleanText) ? cleanText : '';
      const length = countCodePoints(text);
      if (UNSTORABLE_CHARACTERS.test(text)) {
        return rejectField(context, { code: 'invalid_characters' });
      }
      if (length === 0 && minLength > 0) return rejectField(context, { code: 'required' });
      if (length < minLength) return rejectField(context, { code: 'too_short', limit: minLength });
      if (length > maxLength) return rejectField(context, { code: 'too_long', limit: maxLength });
      return text;
    });
}
