import * as z from 'zod';
import { fieldErrorSchema } from '../validation/field-errors';
import { type ErrorCode, ERRORS } from './errors';

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(ERRORS) as ErrorCode[]),
    message: z.string(),
    fields: z.record(z.string(), fieldErrorSchema).optional(),
  })
  .meta({ id: 'Error' });
export type ErrorBody = z.infer<typeof errorBodySchema>;
