interface Period {
  /** 0 is Monday. */
  weekdays: number[];
  start: string;
  end: string;
}

const MONDAY_TO_FRIDAY = [0, 1, 2, 3, 4];
const WEEKEND = [5, 6];
const EVERY_DAY = [...MONDAY_TO_FRIDAY, ...WEEKEND];

/** Typical weeks of availability, for trades that work late and for the others. */
export const SCHEDULES: Record<'late' | 'daytime', Period[][]> = {
  late: [
    [{ weekdays: EVERY_DAY, start: '18:00', end: '01:00' }],
    [{ weekdays: EVERY_DAY, start: '10:00', end: '23:30' }],
    [{ weekdays: [3, 4, 5], start: '19:00', end: '02:00' }],
    [{ weekdays: MONDAY_TO_FRIDAY, start: '08:00', end: '16:00' }],
    [
      { weekdays: MONDAY_TO_FRIDAY, start: '17:30', end: '23:30' },
      { weekdays: WEEKEND, start: '10:00', end: '01:00' },
    ],
    [
      { weekdays: EVERY_DAY, start: '11:00', end: '15:00' },
      { weekdays: EVERY_DAY, start: '18:00', end: '23:00' },
    ],
  ],
  daytime: [
    [{ weekdays: MONDAY_TO_FRIDAY, start: '08:00', end: '18:00' }],
    [{ weekdays: EVERY_DAY, start: '09:00', end: '20:00' }],
    [{ weekdays: EVERY_DAY, start: '06:00', end: '14:00' }],
    [
      { weekdays: MONDAY_TO_FRIDAY, start: '16:30', end: '23:00' },
      { weekdays: WEEKEND, start: '08:00', end: '20:00' },
    ],
  ],
};
