import type { FieldErrors } from '@onhand/core/validation/field-errors';
import type { AnyFormApi } from '@tanstack/react-form';

import { getFieldErrorMessage } from '../i18n/error-messages';

/** Translated messages, in the shape that TanStack Form distributes to fields. */
export interface FormErrors {
  form: string | undefined;
  fields: Record<string, string>;
}

/** Finds the mounted field at `path` or its nearest ancestor: `skills.3` is shown at `skills`. */
function findFieldName(form: AnyFormApi, path: string): string | undefined {
  const segments = path.split('.');
  while (segments.length > 0) {
    const fieldName = segments.join('.').replace(/\.(\d+)/g, '[$1]');
    if (form.fieldInfo[fieldName]?.instance) return fieldName;
    segments.pop();
  }
  return undefined;
}

/** An error without a mounted field goes to the form itself, so no refusal is silent. */
export function toFormErrors(form: AnyFormApi, fieldErrors: FieldErrors): FormErrors {
  const formErrors: FormErrors = { form: undefined, fields: {} };
  for (const [path, fieldError] of Object.entries(fieldErrors)) {
    const fieldName = findFieldName(form, path);
    const message = getFieldErrorMessage(fieldError);
    if (fieldName) formErrors.fields[fieldName] ??= message;
    else formErrors.form ??= message;
  }
  return formErrors;
}
