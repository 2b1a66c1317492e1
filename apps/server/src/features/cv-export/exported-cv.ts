import { findActivity } from '@onhand/core/catalog/activities';
import { type City, findCity } from '@onhand/core/catalog/cities';
import type { CvContent } from '@onhand/core/cv/content';
import type { Locale } from '@onhand/core/locale';

export interface ExportedCv {
  cv: CvContent;
  /** The address of the live CV. */
  cvUrl: string;
  locale: Locale;
}

export function describeActivities({ cv, locale }: ExportedCv): string {
  return cv.activity_ids.flatMap((id) => findActivity(id)?.name[locale] ?? []).join(' · ');
}

export function listCvCities(cv: CvContent): City[] {
  return cv.city_ids.flatMap((id) => findCity(id) ?? []);
}
