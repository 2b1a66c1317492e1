import type { AvailabilityException, ExceptionList } from '@onhand/core/contract/availability';
import { EVENING_HOURS } from '@onhand/core/contract/period';
import dayjs from 'dayjs';

import { addDays } from '@/lib/dates';

/** In Day.js, weekday 0 is Sunday. */
const SATURDAY = 6;
/** Once the evening has ended, a "tonight" search covers the next two hours. */
const LATE_EVENING_HOURS = { start_time: EVENING_HOURS.end_time, end_time: '02:00' };
export const WHOLE_DAY = { start_time: null, end_time: null };

type ExceptionFields = Omit<AvailabilityException, 'id'>;

export interface ExceptionPreset {
  name: 'freeTonight' | 'notSaturday';
  fields: ExceptionFields;
  /** The id of the saved exception that has these fields. */
  savedId: string | undefined;
}

function getExceptionKey({ kind, date, start_time, end_time }: ExceptionFields): string {
  return [kind, date, start_time, end_time].join();
}

/** The one-tap exceptions that would have an effect, by the clock of the seeker's city. */
export function listPresets({ items, today, current_time }: ExceptionList): ExceptionPreset[] {
  const findSavedId = (fields: ExceptionFields): string | undefined =>
    items.find((item) => getExceptionKey(item) === getExceptionKey(fields))?.id;
  const createPreset = (
    name: ExceptionPreset['name'],
    fields: ExceptionFields,
  ): ExceptionPreset => ({
    name,
    fields,
    savedId: findSavedId(fields),
  });

  const hours = current_time < EVENING_HOURS.end_time ? EVENING_HOURS : LATE_EVENING_HOURS;
  const saturday = addDays(today, SATURDAY - dayjs(today).day());
  const freeTonight = createPreset('freeTonight', { kind: 'free', date: today, ...hours });
  const notSaturday = createPreset('notSaturday', {
    kind: 'blocked',
    date: saturday,
    ...WHOLE_DAY,
  });

  // Blocked hours override free ones.
  const isTodayBlocked = findSavedId({ kind: 'blocked', date: today, ...WHOLE_DAY }) !== undefined;
  return isTodayBlocked ? [notSaturday] : [freeTonight, notSaturday];
}
