import * as z from 'zod';
import { FIELD_ERROR_CODES } from './field-error-codes';

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

export const fieldErrorSchema = z.object({
  code: z.enum(FIELD_ERROR_CODES),
  limit: z.number().optional().describe('The bound that a too_* code refers to.'),
});
export type FieldError = z.infer<typeof fieldErrorSchema>;

/** Keyed by dotted path, such as `experiences.0.title`. The input as a whole has the key `''`. */
export type FieldErrors = Record<string, FieldError>;

/** Fails the current Zod transform or refinement with `fieldError`. */
export function rejectField(
  context: z.RefinementCtx,
  fieldError: FieldError,
  path: PropertyKey[] = [],
): never {
  context.addIssue({ code: 'custom', params: fieldError, path, continue: false });
  return z.NEVER;
}

/** Keeps the first error of each field. */
export function toFieldErrors(error: z.ZodError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues) {
    fieldErrors[issue.path.join('.')] ??= toFieldError(issue);
  }
  return fieldErrors;
}

function toFieldError(issue: z.core.$ZodIssue): FieldError {
  switch (issue.code) {
    case 'custom':
      return fieldErrorSchema.safeParse(issue.params).data ?? { code: 'invalid' };
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'array') return { code: 'too_many', limit };
      return { code: issue.origin === 'string' ? 'too_long' : 'too_large', limit };
    }
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'array') return { code: 'required' };
      return { code: issue.origin === 'string' ? 'too_short' : 'too_small', limit };
    }
    case 'invalid_type':
    case 'invalid_value':
      return { code: issue.input === undefined ? 'required' : 'invalid' };
    default:
      return { code: 'invalid' };
  }
}
