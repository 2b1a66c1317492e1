export const CV_LIMITS = {
  firstNameLength: 40,
  activityCount: 5,
  cityCount: 5,
  skillCount: 20,
  skillLength: 40,
  experienceCount: 20,
  educationCount: 10,
  /** A job title, employer, diploma or school. */
  titleLength: 80,
  descriptionLength: 500,
  motivationLength: 1000,
  slotCount: 14,
  minSalary: 1,
  maxSalary: 1_000_000,
  minYear: 1950,
  maxYear: 2100,
  photoBytes: 10 * 1024 * 1024,
} as const;

/** The largest PostgreSQL `integer`. */
export const MAX_CATALOG_ID = 2_147_483_647;
