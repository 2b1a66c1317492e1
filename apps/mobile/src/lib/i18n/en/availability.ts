export const availability = {
  title: 'Change of plans',
  presets: {
    freeTonight: 'Free tonight',
    notSaturday: 'Not this Saturday',
  },
  otherDates: 'More…',
  setReturnDate: 'Set a return date',
  laterDate: 'Later…',
  invalidDate: 'Choose an upcoming date, within a year.',
  kind: 'Type of change',
  kinds: {
    away: 'Off until',
    blocked: 'Not free',
    free: 'Free',
  },
  hints: {
    away: 'Hides your CV now, and brings it back on the day you choose.',
    blocked: 'Searches for that time skip you. Your CV stays visible.',
    free: 'Adds to your usual hours, for that day only.',
  },
  dateLabels: {
    away: 'Back on',
    blocked: 'Not free on',
    free: 'Free on',
  },
  titles: {
    away: 'Off until {{date}}',
    blocked: 'Not free on {{date}}',
    free: 'Free on {{date}}',
  },
  wholeDay: 'All day',
  returnHint: 'Remove this to come back now',
} as const;
