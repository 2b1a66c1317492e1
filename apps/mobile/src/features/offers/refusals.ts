import { OFFER_LIMITS } from '@onhand/core/contract/constants';

import { ApiError } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n/i18n';

import type { Recipient } from './recipients';

const PERIOD_FIELD_NAMES = ['date', 'start_time', 'end_time', 'starts_at', 'ends_at'];

const t = i18n.getFixedT(null, 'offers');

/** `recipients` must be in the order of the refused request's `candidate_ids`. */
export function listUnavailableRecipients(
  error: unknown,
  recipients: readonly Recipient[],
): Recipient[] {
  if (!(error instanceof ApiError) || error.code !== 'candidate_unavailable') return [];
  return recipients.filter((_recipient, index) => error.fields?.[`candidate_ids.${index}`]);
}

/** Translates the errors specific to sending an offer. Returns undefined for the others. */
export function describeRefusal(
  error: unknown,
  recipients: readonly Recipient[],
): string | undefined {
  if (!(error instanceof ApiError) || !error.fields) return undefined;
  const { code, fields } = error;

  const names = listUnavailableRecipients(error, recipients).map(({ first_name }) => first_name);
  if (names.length > 0) {
    return t('refusals.unavailable', { count: names.length, names: names.join(', ') });
  }

  const count = fields.candidate_ids?.limit ?? 0;
  if (code === 'rate_limited') return t('refusals.invitationLimit', { remainingCount: count });
  if (code === 'thread_limit_reached') {
    return count > 0 ? t('refusals.threadLimit', { count }) : t('refusals.noThreadLeft');
  }

  const periodErrors = PERIOD_FIELD_NAMES.flatMap((name) => fields[name] ?? []);
  if (periodErrors.length === 0) return undefined;
  const limit = OFFER_LIMITS.durationHours;
  const isTooLong = periodErrors.some((periodError) => periodError.limit === limit);
  return isTooLong ? t('refusals.tooLong', { limit }) : t('refusals.outOfRange');
}
