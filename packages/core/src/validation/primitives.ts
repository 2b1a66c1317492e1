import * as z from 'zod';
import { CV_LIMITS, MAX_CATALOG_ID } from '../cv/limits';
import { cleanLine } from '../text/clean';
import { type FieldErrorCode, rejectField } from './field-errors';
import { createTextSchema } from './text';

const MAX_PARSED_TEXT_LENGTH = 254;

export const catalogIdSchema = z.int().min(1).max(MAX_CATALOG_ID);

export const uuidSchema = z.guid().toLowerCase();

export const weekdaySchema = z.int().min(0).max(6);

export const amountInputSchema = z
  .union([z.number(), z.string().max(40)])
  .describe('A number, or text such as "12,50", "1 800" or "1800 €"');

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
