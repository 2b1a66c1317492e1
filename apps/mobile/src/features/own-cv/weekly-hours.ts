import { deduplicateBy } from '@onhand/core/collections';
import type { Slot } from '@onhand/core/cv/content';

/** The same hours on several weekdays, which the CV stores as one slot per weekday. */
export interface WeeklyHours extends Pick<Slot, 'start_time' | 'end_time'> {
  weekdays: number[];
}

export function getHoursKey(hours: Pick<Slot, 'start_time' | 'end_time'>): string {
  return `${hours.start_time}-${hours.end_time}`;
}

export function groupSlotsByHours(slots: readonly Slot[]): WeeklyHours[] {
  return deduplicateBy(slots, getHoursKey).map((firstSlot) => {
    const matchingSlots = slots.filter((slot) => getHoursKey(slot) === getHoursKey(firstSlot));
    const weekdays = [...new Set(matchingSlots.map(({ weekday }) => weekday))];
    return { start_time: firstSlot.start_time, end_time: firstSlot.end_time, weekdays };
  });
}
