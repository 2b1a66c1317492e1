import type { CvContent } from './content';

type RequiredContent = Pick<CvContent, 'first_name' | 'activity_ids' | 'city_ids'>;

export function hasRequiredSections(cv: RequiredContent): boolean {
  return cv.first_name !== '' && cv.activity_ids.length > 0 && cv.city_ids.length > 0;
}

/** The one rule for stacks, ranks, public CVs and new contact. */
export function isCvVisible(cv: RequiredContent & { is_available: boolean }): boolean {
  return cv.is_available && hasRequiredSections(cv);
}
