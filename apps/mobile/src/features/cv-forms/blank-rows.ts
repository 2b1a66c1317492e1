import * as z from 'zod';

export function hasNoText({ id: _id, ...fields }: { id: string }): boolean {
  return Object.values(fields).every((value) => typeof value !== 'string' || value.trim() === '');
}

/** Drops blank rows only after validation, so that each error keeps its row's index in the form. */
export function createRowsSchema<Row, Output>(
  rowSchema: z.ZodType<Output>,
  isBlank: (row: Row) => boolean,
): z.ZodType<Output[]> {
  return z
    .array(z.preprocess((row: Row) => (isBlank(row) ? undefined : row), rowSchema.optional()))
    .transform((rows) => rows.filter((row) => row !== undefined));
}
