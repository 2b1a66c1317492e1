import { MAX_RULE_POINTS } from '@onhand/core/cv/xp';
import { createParsedTextSchema } from '@onhand/core/validation/primitives';
import { createTextSchema } from '@onhand/core/validation/text';
import * as z from 'zod';

function parseWholeNumber(text: string): number | null {
  const digits = text.replace(/\s/g, '');
  return /^[+-]?\d{1,9}$/.test(digits) ? Number(digits) : null;
}

export function createPointsSchema(minPoints: number): z.ZodType<number, string> {
  return createParsedTextSchema(parseWholeNumber, 'invalid_amount').pipe(
    z.number().min(minPoints).max(MAX_RULE_POINTS),
  );
}

export const reasonSchema = createTextSchema({ minLength: 1, maxLength: 500, isMultiline: true });
