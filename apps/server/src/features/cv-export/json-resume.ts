import { getCityName } from '@onhand/core/catalog/cities';
import { translateSkill } from '@onhand/core/catalog/skills';
import { describeActivities, type ExportedCv, listCvCities } from './exported-cv';

export function toJsonResume(exportedCv: ExportedCv): object {
  const { cv, cvUrl, locale } = exportedCv;
  const { activity_ids, city_ids, contract_types } = cv;
  const [city] = listCvCities(cv);
  return {
    $schema: 'https://raw.githubusercontent.com/jsonresume/resume-schema/v1.0.0/schema.json',
    basics: {
      name: cv.first_name,
      // The schema allows further properties, and `name` alone reads as a name and a surname.
      givenName: cv.first_name,
      label: describeActivities(exportedCv),
      phone: cv.phone ?? undefined,
      url: cvUrl,
      summary: cv.motivation,
      location: city && {
        city: getCityName(city, locale),
        region: city.department?.name,
        countryCode: city.country,
      },
    },
    work: cv.experiences.map((experience) => ({
      name: experience.employer,
      position: experience.title,
      startDate: experience.start_month,
      endDate: experience.end_month ?? undefined,
      summary: experience.description,
    })),
    education: cv.education.map(({ title, school, year }) => ({
      institution: school,
      studyType: title,
      endDate: String(year),
    })),
    skills: cv.skills.map((label) => ({ name: translateSkill(label, locale) })),
    meta: {
      onhand: { activity_ids, city_ids, contract_types },
    },
  };
}
