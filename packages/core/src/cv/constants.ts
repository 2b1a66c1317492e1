// The values that the web app's first page needs. `content.ts` would load Zod.

export const CV_SECTIONS = [
  'identity',
  'activities',
  'locations',
  'contracts',
  'salary',
  'skills',
  'experiences',
  'education',
  'motivation',
  'slots',
] as const;

export const CONTRACT_TYPES = [
  'long_term',
  'short_term',
  'freelance',
  'seasonal',
  'internship',
] as const;
