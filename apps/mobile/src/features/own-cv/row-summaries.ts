import { WEEKDAYS } from '@onhand/core/cv/slots';
import type { Locale } from '@onhand/core/locale';

import { formatHours, formatMonthRange, formatWeekdays, joinDetails } from '@/lib/i18n/format';
import { i18n } from '@/lib/i18n/i18n';

import type { EditableEducation, EditableExperience } from './editable-cv';
import type { WeeklyHours } from './weekly-hours';

export interface RowSummary {
  title: string;
  subtitle: string;
}

export function summarizeExperience(experience: EditableExperience, locale: Locale): RowSummary {
  const { title, employer, start_month, end_month } = experience;
  const period = start_month ? formatMonthRange(start_month, end_month, locale) : undefined;
  return { title, subtitle: joinDetails([employer, period]) };
}

export function summarizeEducation({ title, school, year }: EditableEducation): RowSummary {
  return { title, subtitle: joinDetails([school, year?.toString()]) };
}

export function summarizeHours(hours: WeeklyHours, locale: Locale): RowSummary {
  const weekdays = WEEKDAYS.filter((weekday) => hours.weekdays.includes(weekday));
  const title =
    weekdays.length === WEEKDAYS.length
      ? i18n.getFixedT(locale, 'editor')('slots.everyDay')
      : formatWeekdays(weekdays, locale, 'short');
  return { title, subtitle: formatHours(hours, locale) };
}
