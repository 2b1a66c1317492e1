import type { SimpleFaker } from '@faker-js/faker';
import type { Education, Experience } from '@onhand/core/cv/content';
import { DateTime } from 'luxon';
import type { Persona } from './generate-persona';

const MONTH_FORMAT = 'yyyy-MM';
const MAX_EXPERIENCE_COUNT = 5;
const SHORT_COURSES = [
  { title: 'Sauveteur secouriste du travail', school: 'Centre de formation Bellerive' },
  { title: 'Gestes et postures au travail', school: 'Cours du soir municipaux' },
];

/** Returns jobs that do not overlap, the latest first. */
export function generateExperiences(faker: SimpleFaker, persona: Persona, now: Date): Experience[] {
  const { trade, gender, locale } = persona;
  const employers = faker.helpers.arrayElements(trade.employers, {
    min: 1,
    max: MAX_EXPERIENCE_COUNT,
  });
  const duties = faker.helpers.shuffle(trade.duties);

  const experiences: Experience[] = [];
  let nextJobStart = DateTime.fromJSDate(now);
  for (const [index, employer] of employers.entries()) {
    const end = nextJobStart.minus({ months: faker.number.int({ min: 1, max: 4 }) });
    const start = end.minus({ months: faker.number.int({ min: 3, max: 22 }) });
    const isCurrent = index === 0 && faker.datatype.boolean(0.25);
    const activity = faker.helpers.arrayElement(persona.activities);
    experiences.push({
      id: faker.string.uuid(),
      title: locale === 'fr' ? activity.frenchForms[gender] : activity.name.en,
      employer,
      start_month: start.toFormat(MONTH_FORMAT),
      end_month: isCurrent ? null : end.toFormat(MONTH_FORMAT),
      description: locale === 'fr' ? (duties[index] ?? '') : '',
    });
    nextJobStart = start;
  }
  return experiences;
}

/** Returns any short courses, then a diploma that precedes every job in `experiences`. */
export function generateEducation(
  faker: SimpleFaker,
  { trade }: Persona,
  experiences: Experience[],
): Education[] {
  const firstJobYear = Math.min(
    ...experiences.map((job) => DateTime.fromISO(job.start_month).year),
  );
  const courses = faker.helpers
    .arrayElements(SHORT_COURSES, { min: 0, max: SHORT_COURSES.length })
    .map((course) => ({ ...course, year: firstJobYear }));
  const diploma = {
    title: faker.helpers.arrayElement(trade.diplomas),
    school: trade.school,
    year: firstJobYear - faker.number.int({ min: 1, max: 3 }),
  };
  return [...courses, diploma].map((education) => ({ ...education, id: faker.string.uuid() }));
}
