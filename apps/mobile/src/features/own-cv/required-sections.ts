import type { CvContent } from '@onhand/core/cv/content';

export const REQUIRED_SECTIONS = ['identity', 'activities', 'locations'] as const;
export type RequiredSection = (typeof REQUIRED_SECTIONS)[number];

/** The sections whose absence hides the CV. */
export function listMissingRequiredSections(cv: CvContent): RequiredSection[] {
  const contents = { identity: cv.first_name, activities: cv.activity_ids, locations: cv.city_ids };
  return REQUIRED_SECTIONS.filter((section) => contents[section].length === 0);
}
