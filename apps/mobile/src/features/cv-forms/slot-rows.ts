import { deduplicateBy } from '@onhand/core/collections';
import type { Slot } from '@onhand/core/cv/content';
import { sectionSchemas } from '@onhand/core/cv/section-schemas';
import { WEEKDAYS } from '@onhand/core/cv/slots';
import { timeOfDaySchema } from '@onhand/core/validation/time-of-day';
import { randomUUID } from 'expo-crypto';
import * as z from 'zod';

import { getHoursKey, groupSlotsByHours, type WeeklyHours } from '@/features/own-cv/weekly-hours';

import { createRowsSchema } from './blank-rows';

export interface HoursRow extends WeeklyHours {
  id: string;
  /** A slot id for each weekday, by index, so that saving unchanged hours changes nothing. */
  slotIds: string[];
}

const EVERY_DAY = [...WEEKDAYS];
const BLANK_HOURS: WeeklyHours = { weekdays: [], start_time: '09:00', end_time: '17:00' };

/** No two presets have the same hours, by which a saved preset is recognised. */
export const SLOT_PRESETS = [
  { name: 'evenings', weekdays: EVERY_DAY, start_time: '18:00', end_time: '00:00' },
  { name: 'weekends', weekdays: [5, 6], start_time: '08:00', end_time: '00:00' },
  { name: 'daytime', weekdays: [0, 1, 2, 3, 4], start_time: '08:00', end_time: '18:00' },
  { name: 'mornings', weekdays: EVERY_DAY, start_time: '06:00', end_time: '12:00' },
  { name: 'lunch', weekdays: EVERY_DAY, start_time: '11:00', end_time: '15:00' },
  { name: 'nights', weekdays: EVERY_DAY, start_time: '22:00', end_time: '06:00' },
] as const satisfies (WeeklyHours & { name: string })[];

/** Reuses the ids of the `savedSlots` that have the same hours. */
export function createHoursRow(hours: WeeklyHours, savedSlots: readonly Slot[] = []): HoursRow {
  const { weekdays, start_time, end_time } = hours;
  const matchingSlots = savedSlots.filter((slot) => getHoursKey(slot) === getHoursKey(hours));
  const slotIds = WEEKDAYS.map(
    (weekday) => matchingSlots.find((slot) => slot.weekday === weekday)?.id ?? randomUUID(),
  );
  return { id: randomUUID(), slotIds, weekdays, start_time, end_time };
}

export function createBlankRow(): HoursRow {
  return createHoursRow(BLANK_HOURS);
}

function isBlankRow(row: HoursRow): boolean {
  return row.weekdays.length === 0 && getHoursKey(row) === getHoursKey(BLANK_HOURS);
}

export function toHoursRows(slots: readonly Slot[]): HoursRow[] {
  return groupSlotsByHours(slots).map((hours) => createHoursRow(hours, slots));
}

/** An end at or before the start is on the next day. A slot that two rows repeat counts once. */
export function toSlots(rows: readonly Omit<HoursRow, 'id'>[]): Slot[] {
  const slots = rows.flatMap(({ slotIds, weekdays, start_time, end_time }) => {
    const hours = { start_time, end_time, ends_next_day: end_time <= start_time };
    return slotIds
      .map((id, weekday) => ({ id, weekday, ...hours }))
      .filter(({ weekday }) => weekdays.includes(weekday));
  });
  return deduplicateBy(slots, (slot) => `${slot.weekday}:${getHoursKey(slot)}`);
}

export const hoursRowSchema = z.object({
  slotIds: z.array(z.string()),
  weekdays: z.array(z.int()).min(1),
  start_time: timeOfDaySchema,
  end_time: timeOfDaySchema,
});

/** The rows are named `slots`, so that the section's own errors appear below them. */
export const slotsFormSchema = z
  .object({ slots: createRowsSchema(hoursRowSchema, isBlankRow) })
  .transform(({ slots }): z.input<typeof sectionSchemas.slots> => ({ slots: toSlots(slots) }))
  .pipe(sectionSchemas.slots);
