import { SECOND_MS } from '@onhand/core/durations';
import type { FieldError } from '@onhand/core/validation/field-errors';

import { ApiError, NetworkError } from '../api/errors';
import { formatDuration } from './format';
import { i18n } from './i18n';
import { getLocale } from './locale';

const t = i18n.getFixedT(null, 'errors');

/** Translates any thrown value. A contract code without a translation fails type checking. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return t('network');
  if (!(error instanceof ApiError)) return t('unexpected');

  const message = t(`api.${error.code}`);
  if (!error.retryAfterSeconds) return message;
  const duration = formatDuration(error.retryAfterSeconds * SECOND_MS, getLocale(), Math.ceil);
  return t('retryAfter', { message, duration });
}

export function getFieldErrorMessage({ code, limit = 0 }: FieldError): string {
  return t(`field.${code}`, { limit });
}
