import type { Slot } from '@onhand/core/cv/content';
import {
  getSlotDurationMinutes,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  WEEKDAYS,
} from '@onhand/core/cv/slots';

/** The night belongs to the day before it: Saturday 01:00 is Friday night. */
export const DAY_PARTS = [
  { name: 'morning', startHour: 4, endHour: 12 },
  { name: 'afternoon', startHour: 12, endHour: 18 },
  { name: 'evening', startHour: 18, endHour: 24 },
  { name: 'night', startHour: 24, endHour: 28 },
] as const;
type DayPart = (typeof DAY_PARTS)[number];

const MINUTES_PER_WEEK = WEEKDAYS.length * MINUTES_PER_DAY;
/** Keeps a lunch shift that starts at 11:30 out of the morning. */
const MIN_OVERLAP_MINUTES = 60;

function overlapsDayPart(slot: Slot, weekday: number, dayPart: DayPart): boolean {
  const durationMinutes = getSlotDurationMinutes(slot);
  const requiredMinutes = Math.min(MIN_OVERLAP_MINUTES, durationMinutes / 2);
  const startInWeek = (slot.weekday - weekday) * MINUTES_PER_DAY + toMinuteOfDay(slot.start_time);

  // The week repeats, so a Sunday slot can reach Monday and a Monday slot Sunday night.
  return [-MINUTES_PER_WEEK, 0, MINUTES_PER_WEEK].some((weekOffset) => {
    const startMinute = startInWeek + weekOffset;
    const overlapStart = Math.max(startMinute, dayPart.startHour * 60);
    const overlapEnd = Math.min(startMinute + durationMinutes, dayPart.endHour * 60);
    return overlapEnd - overlapStart >= requiredMinutes;
  });
}

export function listAvailableWeekdays(slots: readonly Slot[], dayPart: DayPart): number[] {
  return WEEKDAYS.filter((weekday) =>
    slots.some((slot) => overlapsDayPart(slot, weekday, dayPart)),
  );
}
