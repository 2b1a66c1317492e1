import type { Slot } from './content';

/** Monday is 0. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export const MINUTES_PER_DAY = 24 * 60;

export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function getSlotDurationMinutes(
  slot: Pick<Slot, 'start_time' | 'end_time' | 'ends_next_day'>,
): number {
  const endMinute = toMinuteOfDay(slot.end_time) + (slot.ends_next_day ? MINUTES_PER_DAY : 0);
  return endMinute - toMinuteOfDay(slot.start_time);
}
