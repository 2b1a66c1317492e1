import * as z from 'zod';
import { rejectField } from './field-errors';
import { parseText, type TextOptions } from './parse-text';

/** Text typed by a user. */
export function createTextSchema(options: TextOptions): z.ZodType<string, string> {
  const { minLength = 0, maxLength } = options;
  return z
    .string()
    .meta({ minLength, maxLength })
    .transform((input, context) => {
      const result = parseText(input, options);
      return result.error ? rejectField(context, result.error) : result.text;
    });
}
