import 'dayjs/locale/fr';

import { MARKET } from '@onhand/core/catalog/market';
import type { Slot } from '@onhand/core/cv/content';
import type { SalaryPeriod } from '@onhand/core/cv/salary';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@onhand/core/durations';
import type { Locale } from '@onhand/core/locale';
import dayjs from 'dayjs';

import { i18n } from './i18n';

const WEEKDAY_TEMPLATES = { long: 'dddd', short: 'ddd', narrow: 'dd' };
type WeekdayWidth = keyof typeof WEEKDAY_TEMPLATES;

// Constructing a NumberFormat is slow on Hermes, and every card in a list formats an amount.
const moneyFormats = new Map<string, Intl.NumberFormat>();

function countDecimals(amount: number): number {
  return Number.isInteger(amount) ? 0 : 2;
}

/** "€14.50" or "14,50 €". A whole amount has no decimals. */
export function formatMoney(amount: number, locale: Locale): string {
  const minimumFractionDigits = countDecimals(amount);
  const cacheKey = `${locale}:${minimumFractionDigits}`;
  const moneyFormat =
    moneyFormats.get(cacheKey) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: MARKET.currency,
      minimumFractionDigits,
    });
  moneyFormats.set(cacheKey, moneyFormat);
  return moneyFormat.format(amount);
}

/** "12,50" or "1800": the amount as a person would type it, or an empty field's value. */
export function formatAmountInput(amount: number | null | undefined, locale: Locale): string {
  if (!amount) return '';
  const minimumFractionDigits = countDecimals(amount);
  return amount.toLocaleString(locale, { minimumFractionDigits, useGrouping: false });
}

/** Avoids `formatToParts`, which Hermes lacks on iOS. */
export function getCurrencySymbol(locale: Locale): string {
  return formatMoney(0, locale).replace(/[\d\s]/g, '');
}

/** "€14.50/h" or "2 100 €/mois". */
export function formatSalary(amount: number, period: SalaryPeriod, locale: Locale): string {
  return i18n.getFixedT(locale, 'cv')(`salary.${period}`, { amount: formatMoney(amount, locale) });
}

/** "4 min", "2 h" or "3 d": the largest unit that fits, rounded by `roundValue`. */
export function formatDuration(
  durationMs: number,
  locale: Locale,
  roundValue: (value: number) => number = Math.floor,
): string {
  const t = i18n.getFixedT(locale, 'common');
  if (durationMs >= DAY_MS) return t('time.days', { value: roundValue(durationMs / DAY_MS) });
  if (durationMs >= HOUR_MS) return t('time.hours', { value: roundValue(durationMs / HOUR_MS) });
  return t('time.minutes', { value: roundValue(durationMs / MINUTE_MS) });
}

/** "just now" or "4 min ago", for an ISO 8601 `instant`. */
export function formatTimeAgo(instant: string, locale: Locale, now = new Date()): string {
  const t = i18n.getFixedT(locale, 'common');
  const elapsedMs = dayjs(now).diff(instant);
  if (elapsedMs < MINUTE_MS) return t('time.justNow');
  return t('time.ago', { duration: formatDuration(elapsedMs, locale) });
}

/** "Jun 2025" or "juin 2025", for a `month` written YYYY-MM. */
export function formatMonth(month: string, locale: Locale): string {
  return dayjs(month).locale(locale).format('MMM YYYY');
}

/** "Jun 2025 – now". A null `endMonth` means that the period is ongoing. */
export function formatMonthRange(
  startMonth: string,
  endMonth: string | null,
  locale: Locale,
): string {
  const end = endMonth ? formatMonth(endMonth, locale) : i18n.getFixedT(locale, 'cv')('ongoing');
  return `${formatMonth(startMonth, locale)} – ${end}`;
}

/** "Monday, Friday" or "Lundi, vendredi". Weekday 0 is Monday. */
export function formatWeekdays(
  weekdays: readonly number[],
  locale: Locale,
  width: WeekdayWidth = 'long',
): string {
  const names = weekdays
    .map((weekday) => dayjs().day(weekday + 1))
    .map((date) => date.locale(locale).format(WEEKDAY_TEMPLATES[width]))
    .join(', ');
  return names.charAt(0).toUpperCase() + names.slice(1);
}

/** "Monday", "Mon" or "Mo". `weekday` 0 is Monday. */
export function formatWeekday(weekday: number, locale: Locale, width?: WeekdayWidth): string {
  return formatWeekdays([weekday], locale, width);
}

/** "Sat 9 Jan" or "sam. 9 janv.", for a `date` written YYYY-MM-DD. */
export function formatDate(date: string, locale: Locale): string {
  return dayjs(date).locale(locale).format('ddd D MMM');
}

/** "19:00 – 23:00" or "19:00 – 02:00 next day". Midnight reads as the end of the same day. */
export function formatHours(hours: Pick<Slot, 'start_time' | 'end_time'>, locale: Locale): string {
  const { start_time: start, end_time: end } = hours;
  const isSameDay = end > start || (end === '00:00' && start !== end);
  return i18n.getFixedT(locale, 'cv')(isSameDay ? 'hours' : 'hoursOvernight', { start, end });
}

/** "Waiter · Lyon". Missing parts are left out. */
export function joinDetails(parts: readonly (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
