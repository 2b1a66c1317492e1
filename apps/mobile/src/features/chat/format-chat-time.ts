import type { Locale } from '@onhand/core/locale';
import dayjs from 'dayjs';

import { formatDate } from '@/lib/i18n/format';
import { i18n } from '@/lib/i18n/i18n';

/** "16:04", for an ISO 8601 `instant`. */
export function formatTime(instant: string): string {
  return dayjs(instant).format('HH:mm');
}

/** "Today", "Yesterday", "Sat 9 Jan", or "Sat 9 Jan 2021" in another year. */
export function formatDay(instant: string, locale: Locale): string {
  const t = i18n.getFixedT(locale, 'chat');
  const now = dayjs();
  if (now.isSame(instant, 'day')) return t('today');
  if (now.subtract(1, 'day').isSame(instant, 'day')) return t('yesterday');
  const date = formatDate(instant, locale);
  return now.isSame(instant, 'year') ? date : `${date} ${dayjs(instant).year()}`;
}

export function formatTimeOrDay(instant: string, locale: Locale): string {
  return dayjs().isSame(instant, 'day') ? formatTime(instant) : formatDay(instant, locale);
}
