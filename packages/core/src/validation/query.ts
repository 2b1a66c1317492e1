import * as z from 'zod';

/** A number in a query string. Unlike `z.coerce`, it does not read an empty value as 0. */
export function createQueryNumberSchema(
  schema: z.ZodType<number, number>,
): z.ZodType<number, number | string> {
  return z.preprocess(
    (value: number | string) =>
      typeof value === 'string' && value.trim() !== '' ? Number(value) : value,
    schema,
  );
}

/** A repeatable query parameter, which arrives as a bare value when it is given once. */
export function createQueryListSchema<Output, Input>(
  itemSchema: z.ZodType<Output, Input>,
  maxItemCount: number,
): z.ZodType<Output[], Input | Input[]> {
  return z.preprocess(
    (value: Input | Input[]) => (Array.isArray(value) ? value : [value]),
    z.array(itemSchema).max(maxItemCount),
  );
}
