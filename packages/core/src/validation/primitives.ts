import * as z from 'zod';
import { CV_LIMITS } from '../cv/limits';
import { cleanLine } from '../text/clean';
import { type FieldErrorCode, rejectField } from './field-errors';
import { createTextSchema } from './text';

const MAX_POSTGRES_INTEGER = 2_147_483_647;
const MAX_PARSED_TEXT_LENGTH = 254;

export const catalogIdSchema = z.int().min(1).max(MAX_POSTGRES_INTEGER);

export const uuidSchema = z.guid().toLowerCase();

export const weekdaySchema = z.int().min(0).max(6);

export const skillLabelSchema = createTextSchema({
  minLength: 1,
  maxLength: CV_LIMITS.skillLength,
});

/** A short text that `parse` converts to its canonical form, or to null when it is unreadable. */
export function createParsedTextSchema<Value>(
  parse: (text: string) => Value | null,
  errorCode: FieldErrorCode,
): z.ZodType<Value, string> {
  return z
    .string()
    .max(MAX_PARSED_TEXT_LENGTH)
    .transform((input, context) => {
      const text = cleanLine(input);
      if (text === '') return rejectField(context, { code: 'required' });
      return parse(text) ?? rejectField(context, { code: errorCode });
    });
}

export const emailSchema = createParsedTextSchema(
  (text) => (z.regexes.email.test(text) ? text.toLowerCase() : null),
  'invalid_email',
);
