// The values that the web app's first page needs. The modules that hold schemas would load Zod.

export const ROLES = ['seeker', 'recruiter'] as const;

export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const LEGAL_DOCUMENT_NAMES = ['terms', 'privacy', 'credits', 'contact'] as const;

export const STACK_PAGE_SIZE = 20;
export const MAX_RADIUS_KM = 50;
export const RADIUS_STEPS_KM = [10, 25, MAX_RADIUS_KM] as const;
export const MAX_POLLED_CARD_COUNT = 25 * STACK_PAGE_SIZE;
export const MAX_XP_FILTER = 1_000_000;

export const RELATIVE_PERIODS = ['now', 'tonight', 'tomorrow'] as const;
export const PERIOD_LIMITS = { durationHours: 72, horizonDays: 366 } as const;
export const EVENING_HOURS = { start_time: '19:00', end_time: '23:00' } as const;

export const OFFER_LIMITS = {
  durationHours: 16,
  /** How far in the past `starts_at` may be, so that a shift for "now" survives the form. */
  pastStartMinutes: 60,
  places: 50,
  inviteeCount: 100,
  maxHourlyRate: 500,
  addressLength: 200,
  noteLength: 500,
  invitationsPerDay: 300,
  acceptancesPerHour: 30,
  pageSize: 20,
} as const;
