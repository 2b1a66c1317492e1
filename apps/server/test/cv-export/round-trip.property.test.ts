import { ACTIVITIES } from '@onhand/core/catalog/activities';
import { listCities } from '@onhand/core/catalog/cities';
import { SKILL_LABELS } from '@onhand/core/catalog/skill-labels';
import { getSkillKey, translateSkill } from '@onhand/core/catalog/skills';
import type { CvDraft } from '@onhand/core/contract/cv-document';
import { CONTRACT_TYPES, type CvContent } from '@onhand/core/cv/content';
import { CV_LIMITS } from '@onhand/core/cv/limits';
import { type Locale, LOCALES } from '@onhand/core/locale';
import { PRODUCT_NAME } from '@onhand/core/product';
import { EMPTY_CV } from '@onhand/core/testing/empty-cv';
import { formatMonth } from '@onhand/core/validation/month';
import { createTextSchema } from '@onhand/core/validation/text';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { toJsonResume } from '../../src/features/cv-export/json-resume';
import { renderCvPdf } from '../../src/features/cv-export/pdf/render-cv-pdf';
import { parseDocument } from '../../src/features/cv-import/parse-document';
import { LONGEST_CV, TYPICAL_CV } from './sample-cvs';

const cvUrl = 'https://onhand.test/cv/1';

const monthArbitrary = fc
  .tuple(fc.integer({ min: 1990, max: 2026 }), fc.integer({ min: 1, max: 12 }))
  .map(([year, month]) => formatMonth(year, month));

const experienceArbitrary = fc
  .record({
    id: fc.uuid(),
    title: fc.oneof(
      fc.constantFrom(
        ...ACTIVITIES.flatMap(({ name, frenchForms }) => [name.en, name.fr, frenchForms.feminine]),
      ),
      fc.constantFrom(
        'Extra',
        'Bénévolat',
        'Serveur - Barman',
        'Vendeuse, rayon sport',
        'plonge',
        'Vendanges 2021',
        'Runner (CDD)',
        'SERVEUR',
      ),
    ),
    employer: fc.constantFrom(
      'Chez Paul',
      'Orange',
      'Café de Paris',
      'H&M',
      'Phở Nguyễn',
      'Chez Trịnh Ngọc',
      'Acme, Inc.',
      'le zinc',
      'Sport 2000',
      'Dupont - Traiteur',
      'Boulanger',
      'Freelance',
      'Paris 2024',
      'McDonald’s',
    ),
    description: fc.constantFrom(
      '',
      'Service en salle',
      'Employée du mois en 2022',
      '- Caisse\n- Formation',
      'Formation\n\nResponsable du bar',
      '2019 : ouverture du second site',
      'Compétences : caisse, accueil',
      TYPICAL_CV.motivation,
    ),
    months: fc.tuple(monthArbitrary, monthArbitrary).map((months) => months.toSorted()),
    isCurrent: fc.boolean(),
  })
  .map(({ months, isCurrent, ...job }) => ({
    ...job,
    start_month: months[0],
    end_month: isCurrent ? null : months[1],
  }));

const educationArbitrary = fc.record({
  id: fc.uuid(),
  title: fc.constantFrom(
    'CAP Cuisine',
    'BTS MCO - option vente',
    'Bac +2',
    'Formation HACCP',
    'BA, English',
    'Hygiène alimentaire',
    'Licence',
  ),
  school: fc.constantFrom(
    'Lycée Ampère',
    'Université Lyon 2',
    'AFPA',
    'Uniwersytet Łódzki',
    'Ferrandi',
    'École 42',
    'Formation Plus',
  ),
  year: fc.integer({ min: 1970, max: 2030 }),
});

const cvArbitrary = fc
  .tuple(
    fc.constantFrom(EMPTY_CV, TYPICAL_CV),
    fc.record({
      first_name: fc.constantFrom(
        'Inès',
        'Łukasz',
        'Nguyễn',
        'Jean-Baptiste',
        'Anne Sophie',
        'N’Golo',
        'Thị Lan',
        'María del Carmen',
        'Nancy',
        'Олена',
        'léa',
      ),
      experiences: fc.array(experienceArbitrary, { maxLength: CV_LIMITS.experienceCount }),
      education: fc.array(educationArbitrary, { maxLength: 4 }),
      skills: fc
        .uniqueArray(
          fc.oneof(
            fc.constantFrom(...Object.values(SKILL_LABELS).map(({ fr }) => fr)),
            fc.constantFrom(
              'Informatique',
              'Formation',
              'Word, Excel',
              'latte art',
              'C++',
              'Anglais : B2',
            ),
          ),
          { maxLength: CV_LIMITS.skillCount, selector: getSkillKey },
        )
        // A lone label with a comma is indistinguishable from a list of two.
        .filter((labels) => labels.length !== 1 || !labels[0].includes(',')),
    }),
  )
  .map(([baseCv, fields]) => ({ ...baseCv, ...fields }));

function summarizeCv(cv: CvContent | CvDraft) {
  return {
    firstName: cv.first_name,
    skills: cv.skills.map(getSkillKey),
    experiences: cv.experiences.map(({ title, employer, start_month, end_month, description }) => ({
      title,
      employer,
      start_month,
      end_month,
      descriptionWords: description.match(/[\p{L}\d]+/gu),
    })),
    education: cv.education.map(({ title, school, year }) => ({ title, school, year })),
  };
}

/** Both PDF suites export the same CVs, and rendering is most of their work. */
const pdfsByInput = new Map<string, Buffer>();

async function exportPdf(cv: CvContent, locale: Locale) {
  const key = JSON.stringify([cv, locale]);
  const pdf = pdfsByInput.get(key) ?? (await renderCvPdf({ cv, cvUrl, locale, photo: null }));
  pdfsByInput.set(key, pdf);
  // A copy, because callers change it.
  return Buffer.from(pdf);
}

/** Like a PDF that was printed to a file again, which the general rules must read. */
async function exportPdfWithOtherCreator(cv: CvContent, locale: Locale) {
  const bytes = await exportPdf(cv, locale);
  const creatorOffset = bytes.indexOf(`(${PRODUCT_NAME})`) + 1;
  expect(creatorOffset).toBeGreaterThan(0);
  return bytes.fill('x', creatorOffset, creatorOffset + PRODUCT_NAME.length);
}

describe.each([
  ['PDF', exportPdf],
  ['reprinted PDF', exportPdfWithOtherCreator],
  [
    'JSON Resume',
    (cv: CvContent, locale: Locale) =>
      Buffer.from(JSON.stringify(toJsonResume({ cv, cvUrl, locale }))),
  ],
])('the %s export', (_name, exportCv) => {
  async function expectRoundTrip(cv: CvContent, locale: Locale) {
    const draft = await parseDocument(await exportCv(cv, locale));
    expect(summarizeCv(draft)).toEqual(summarizeCv(cv));
  }

  test('of any CV imports back to the same content', async () => {
    await fc.assert(fc.asyncProperty(cvArbitrary, fc.constantFrom(...LOCALES), expectRoundTrip), {
      seed: 7,
      numRuns: 30,
    });
  });

  test('of the longest CV imports back to the same content', async () => {
    await expectRoundTrip(LONGEST_CV, 'fr');
  });
});

describe('the PDF export imports back unchanged', () => {
  const job = { description: '', start_month: '2021-03', end_month: '2022-08' };

  test.each([
    [
      'an employer with a city',
      { experiences: [{ ...job, title: 'Serveur', employer: 'Le Zinc, Lyon' }] },
    ],
    [
      'an employer that is a city',
      { experiences: [{ ...job, title: 'Animateur', employer: 'Lyon' }] },
    ],
    [
      'an employer that reads like a job',
      { experiences: [{ ...job, title: 'Hôtel Bellevue', employer: 'Chef de cuisine' }] },
    ],
    [
      'a title with a contract type',
      { experiences: [{ ...job, title: 'Serveur, CDD', employer: 'Le Zinc' }] },
    ],
    [
      'a school with a city',
      { education: [{ title: 'CAP Cuisine', school: 'CFA - Lyon', year: 2019 }] },
    ],
    ['a lone skill with a comma', { skills: ['Word, Excel'] }],
    [
      'a motivation that ends with a phone number',
      { motivation: 'Motivée et ponctuelle.\nAppelez le 06 12 34 56 78' },
    ],
  ])('%s', async (_name, fields) => {
    const draft = await parseDocument(
      await exportPdf({ ...TYPICAL_CV, ...fields } as CvContent, 'fr'),
    );
    expect(draft).toMatchObject(fields);
  });
});

function createTextArbitrary(maxLength: number, isMultiline = false) {
  const schema = createTextSchema({ minLength: 1, maxLength, isMultiline });
  return fc
    .oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('Le Zinc, Lyon', 'Word, Excel', 'Anglais', 'MARIE Lou', 'M. J.', '%PDF-1.4'),
      fc.constant('Menus\n// Bar\u2028// Salle'),
    )
    .map((text) => schema.safeParse(text).data)
    .filter((text) => text !== undefined);
}

function createIdsArbitrary(items: readonly { id: number }[]) {
  const idArbitrary = fc.nat(items.length - 1).map((index) => items[index].id);
  return fc.uniqueArray(idArbitrary, { maxLength: 5 });
}

test('the JSON Resume export imports back to exactly the same value in every field', async () => {
  const title = createTextArbitrary(CV_LIMITS.titleLength);
  const year = fc.integer({ min: CV_LIMITS.minYear, max: CV_LIMITS.maxYear });
  const description = createTextArbitrary(CV_LIMITS.descriptionLength, true);
  const experience = fc
    .tuple(experienceArbitrary, fc.record({ title, employer: title, description }))
    .map(([{ start_month, end_month }, texts]) => ({ ...texts, start_month, end_month }));
  const fieldsArbitrary = fc.record({
    first_name: createTextArbitrary(CV_LIMITS.firstNameLength),
    phone: fc.constantFrom(null, '+33612345678', '+262692123456', '+212612345678'),
    activity_ids: createIdsArbitrary(ACTIVITIES),
    city_ids: createIdsArbitrary(listCities()),
    contract_types: fc.subarray([...CONTRACT_TYPES]),
    skills: fc.uniqueArray(createTextArbitrary(CV_LIMITS.skillLength), { selector: getSkillKey }),
    motivation: description,
    experiences: fc.array(experience),
    education: fc.array(fc.record({ title, school: title, year })),
  });
  await fc.assert(
    fc.asyncProperty(fieldsArbitrary, fc.constantFrom(...LOCALES), async (fields, locale) => {
      const cv = { ...EMPTY_CV, ...fields } as CvContent;
      const file = Buffer.from(JSON.stringify(toJsonResume({ cv, cvUrl, locale }), null, 2));
      expect(await parseDocument(file)).toMatchObject({
        ...fields,
        skills: fields.skills.map((label) => translateSkill(label, locale)),
      });
    }),
    { seed: 7, numRuns: 200 },
  );
});
