import type { Offer } from '@onhand/core/contract/offer';
import { MINUTES_PER_DAY, toMinuteOfDay } from '@onhand/core/cv/slots';

const STEP_MINUTES = 15;

type Hours = Pick<Offer, 'start_time' | 'end_time'>;

function formatMinuteOfDay(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/**
 * Narrows `hours` to whole quarter hours: 19:03 to 21:03 becomes 19:15 to 21:00. They are returned
 * unchanged if nothing would remain, or if the start would move to the next date.
 */
export function roundHours({ start_time, end_time }: Hours): Hours {
  const startMinute = Math.ceil(toMinuteOfDay(start_time) / STEP_MINUTES) * STEP_MINUTES;
  const endMinute = Math.floor(toMinuteOfDay(end_time) / STEP_MINUTES) * STEP_MINUTES;
  if (startMinute === endMinute || startMinute === MINUTES_PER_DAY) return { start_time, end_time };
  return { start_time: formatMinuteOfDay(startMinute), end_time: formatMinuteOfDay(endMinute) };
}
