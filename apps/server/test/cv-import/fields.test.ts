import { randomUUID } from 'node:crypto';
import { CV_LIMITS } from '@onhand/core/cv/limits';
import { sectionSchemas } from '@onhand/core/cv/section-schemas';
import { expect, test } from 'vitest';
import { parseDocument } from '../../src/features/cv-import/parse-document';
import { LYON, PARIS, WAITER } from '../support/accounts';

const BARTENDER = 4;

const ENGLISH_CV = `Tamsin O'Neill
Bartender | Paris | +44 7400 123456

Profile
I am looking for a permanent or seasonal job.

Work experience
The Copper Still, London
Head Bartender
Since May 2024
- Ran a team of four

Harbour Lights Ltd
Waitress
Summer 2023

Education
Leith College — NVQ Level 2 Hospitality (2022)

Skills
Cocktails, Cash handling, cocktails

References
Sam Hill, 06 99 99 99 99
`;

const JSON_RESUME = JSON.stringify(
  {
    basics: { name: 'DIALLO Awa', location: { city: 'Lyon', countryCode: 'FR' } },
    work: [
      { name: 'Le Zinc', position: 'Serveuse', startDate: '2021-03-01', highlights: ['Bar'] },
      null,
    ],
    volunteer: [{ organization: 'Emmaüs', position: 'Tri', startDate: '2019', endDate: '2020' }],
    skills: 'not a list',
  },
  null,
  2,
);

function parseText(text: string) {
  return parseDocument(Buffer.from(text));
}

test('reads every field of an English CV', async () => {
  expect(await parseText(ENGLISH_CV)).toEqual({
    first_name: 'Tamsin',
    phone: '+447400123456',
    activity_ids: [BARTENDER, WAITER],
    city_ids: [PARIS],
    contract_types: ['long_term', 'seasonal'],
    motivation: 'I am looking for a permanent or seasonal job.',
    skills: ['Cocktails', 'Cash handling'],
    experiences: [
      {
        title: 'Head Bartender',
        employer: 'The Copper Still',
        start_month: '2024-05',
        end_month: null,
        has_approximate_dates: false,
        description: '• Ran a team of four',
      },
      {
        title: 'Waitress',
        employer: 'Harbour Lights Ltd',
        start_month: '2023-06',
        end_month: '2023-08',
        has_approximate_dates: true,
        description: '',
      },
    ],
    education: [{ title: 'NVQ Level 2 Hospitality', school: 'Leith College', year: 2022 }],
  });
});

test('reads a JSON Resume with volunteering, and skips values of the wrong type', async () => {
  expect(await parseText(JSON_RESUME)).toMatchObject({
    first_name: 'Awa',
    city_ids: [LYON],
    skills: [],
    experiences: [
      {
        title: 'Serveuse',
        employer: 'Le Zinc',
        start_month: '2021-03',
        end_month: null,
        description: '• Bar',
      },
      { title: 'Tri', employer: 'Emmaüs', start_month: '2019-01', end_month: '2020-12' },
    ],
  });
});

test.each([
  ['text with a byte-order mark', ENGLISH_CV, `\ufeff${ENGLISH_CV}`],
  ['text with Windows line ends', ENGLISH_CV, ENGLISH_CV.replaceAll('\n', '\r\n')],
  [
    'text with upper-case headings',
    ENGLISH_CV,
    ENGLISH_CV.replace(/^(Profile|Work experience|Education|Skills|References)$/gm, (heading) =>
      heading.toUpperCase(),
    ),
  ],
  ['text with a blank line after each line', ENGLISH_CV, ENGLISH_CV.replaceAll('\n', '\n\n')],
  ['JSON in a code fence', JSON_RESUME, ['```json', JSON_RESUME, '```'].join('\n')],
  ['JSON with a byte-order mark', JSON_RESUME, `\ufeff${JSON_RESUME}`],
  ['JSON with Windows line ends', JSON_RESUME, JSON_RESUME.replaceAll('\n', '\r\n')],
])('%s gives the same draft', async (_name, original, variant) => {
  expect(await parseText(variant)).toEqual(await parseText(original));
});

test.each([
  ['LE GALL Soizic', 'Soizic'],
  ['DURAND JEAN-BAPTISTE', 'Jean-Baptiste'],
  ['Martin Sophie', 'Sophie'],
  ['Mme Léa Boulanger', 'Léa'],
  ['C L A R A  R O U X', 'Clara'],
  ['Curriculum Vitae\nServeur polyvalent\nŁukasz Nowak', 'Łukasz'],
  ['Serveur polyvalent\n69003 Lyon', ''],
])('the first name in %j is %j', async (header, firstName) => {
  expect((await parseText(header)).first_name).toBe(firstName);
});

test.each([
  'Née le 3 mai 2001 à Bordeaux',
  '12 rue de Marseille',
  'Paris, TX',
  'Saint-Denis',
  '4 Mill Road, Apt 12',
])('no city is guessed from "%s"', async (text) => {
  expect((await parseText(`Léa Roux\n${text}`)).city_ids).toEqual([]);
});

test('a foreign number without a country code is not read as a French one', async () => {
  expect((await parseText('Jo Hill\n(612) 555-012')).phone).toBeNull();
});

test('a contract type that the writer refuses is left out', async () => {
  const draft = await parseText('Objectif\nJe cherche un CDI, pas de CDD.');
  expect(draft.contract_types).toEqual(['long_term']);
});

test('jobs without dates or employers keep those fields empty', async () => {
  const draft = await parseText('Expérience\nPlongeur - Le Zinc\nBaby-sitter - Lyon');
  expect(draft.experiences).toMatchObject([
    { title: 'Plongeur', employer: 'Le Zinc', start_month: null },
    { title: 'Baby-sitter', employer: '', start_month: null },
  ]);
});

test('a duty below a job title is not taken for the employer', async () => {
  const draft = await parseText('Expérience\nVendangeur, septembre 2022\nCueillette du raisin');
  expect(draft.experiences).toMatchObject([{ employer: '', description: 'Cueillette du raisin' }]);
});

test('an oversized CV gives a draft that can be saved as it is', async () => {
  const longText = 'très long \u0007😀 '.repeat(200);
  const job = { name: longText, position: longText, summary: longText, startDate: '2020-01' };
  const draft = await parseText(
    JSON.stringify({
      basics: { name: 'a'.repeat(100), summary: longText },
      work: Array(30).fill(job),
      education: Array(30).fill({ institution: longText, area: longText, endDate: '2019' }),
      skills: Array.from({ length: 60 }, (_, index) => ({ name: 'a'.repeat(60 - index) })),
    }),
  );
  const addId = (row: object) => ({ ...row, id: randomUUID() });
  const body = {
    ...draft,
    experiences: draft.experiences.map(addId),
    education: draft.education.map(addId),
  };

  expect(draft.experiences).toHaveLength(CV_LIMITS.experienceCount);
  for (const section of ['identity', 'skills', 'experiences', 'education', 'motivation'] as const) {
    expect(sectionSchemas[section].safeParse(body).error).toBeUndefined();
  }
});
