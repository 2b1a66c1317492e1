import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { LYON, PARIS, signIn } from '../support/accounts';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const id = randomUUID();

const SECTION_BODIES = Object.entries({
  identity: { first_name: 'Łukasz', phone: '+33612345678', allow_phone: true },
  activities: { activity_ids: [3, 1] },
  locations: { city_ids: [PARIS, LYON] },
  contracts: { contract_types: ['short_term', 'freelance'] },
  salary: { salary_amount: 12.35, salary_period: 'hour' },
  skills: { skills: ['Latte art', `"'); drop table skills; --`] },
  experiences: {
    experiences: [
      {
        id,
        title: 'Serveur',
        employer: 'Café <b>des</b> Pentes',
        start_month: '2022-01',
        end_month: '2024-12',
        description: 'Terrasse\n80 couverts 🍽️',
      },
    ],
  },
  education: { education: [{ id, title: 'CAP', school: 'Lycée Rabelais', year: 2021 }] },
  motivation: { motivation: 'Ligne 1\nLigne 2 \\u0000' },
  slots: {
    slots: [{ id, weekday: 4, start_time: '19:00', end_time: '02:00', ends_next_day: true }],
  },
});

test('a new seeker has an empty, available and hidden CV', async () => {
  const seeker = await signIn(server, 'seeker');
  expect((await seeker.get('/me/cv')).body).toMatchObject({
    first_name: '',
    allow_phone: false,
    is_available: true,
    is_visible: false,
    xp: 0,
  });
});

test.each(SECTION_BODIES)('%s reads back as it was saved', async (section, body) => {
  const seeker = await signIn(server, 'seeker');
  await seeker.put(`/me/cv/${section}`, body);
  expect((await seeker.get('/me/cv')).body).toMatchObject(body);
});

test('two seekers may use the same row id', async () => {
  const body = { education: [{ id, title: 'CAP', school: 'Lycée', year: 2021 }] };
  const firstSeeker = await signIn(server, 'seeker');
  await firstSeeker.put('/me/cv/education', body);
  const secondSeeker = await signIn(server, 'seeker');
  expect((await secondSeeker.put('/me/cv/education', body)).status).toBe(200);
  expect((await firstSeeker.get('/me/cv')).body).toMatchObject(body);
});

test.each([
  ['identity', { first_name: 'a\u0000b' }, { first_name: { code: 'invalid_characters' } }],
  ['identity', {}, { first_name: { code: 'required' } }],
  ['activities', { activity_ids: [1, 999_999] }, { 'activity_ids.1': { code: 'unknown_id' } }],
  ['locations', { city_ids: [7] }, { 'city_ids.0': { code: 'unknown_id' } }],
  ['locations', { city_ids: [1e15] }, { 'city_ids.0': { code: 'too_large' } }],
  [
    'salary',
    { salary_amount: 1e300, salary_period: 'hour' },
    { salary_amount: { code: 'too_large' } },
  ],
  ['skills', { skills: [], base_revision: -1 }, { base_revision: { code: 'too_small' } }],
])('%s refuses %j with a field error', async (section, body, fields) => {
  const seeker = await signIn(server, 'seeker');
  const response = await seeker.put(`/me/cv/${section}`, body);
  expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed', fields } });
});

describe('revisions', () => {
  test('a save from an outdated revision is refused and changes nothing', async () => {
    const seeker = await signIn(server, 'seeker');
    await seeker.put('/me/cv/motivation', { motivation: 'newer', base_revision: 0 });
    const response = await seeker.put('/me/cv/motivation', {
      motivation: 'older',
      base_revision: 0,
    });
    expect(response).toMatchObject({ status: 409, body: { code: 'revision_conflict' } });
    expect((await seeker.get('/me/cv')).body.motivation).toBe('newer');
  });

  test.each(SECTION_BODIES)('repeating a save of %s is no conflict', async (section, body) => {
    const seeker = await signIn(server, 'seeker');
    await seeker.put(`/me/cv/${section}`, { ...body, base_revision: 0 });
    const response = await seeker.put(`/me/cv/${section}`, { ...body, base_revision: 0 });
    expect(response).toMatchObject({ status: 200, body: { revisions: { [section]: 1 } } });
  });

  test('a delayed save loses to the later save that reverted it', async () => {
    const seeker = await signIn(server, 'seeker');
    await seeker.put('/me/cv/motivation', { motivation: 'original', base_revision: 0 });
    await seeker.put('/me/cv/motivation', { motivation: 'original', base_revision: 1 });
    await seeker.put('/me/cv/motivation', { motivation: 'delayed', base_revision: 1 });
    expect((await seeker.get('/me/cv')).body.motivation).toBe('original');
  });

  test('each section has a revision of its own', async () => {
    const seeker = await signIn(server, 'seeker');
    await seeker.put('/me/cv/motivation', { motivation: 'text', base_revision: 0 });
    const { body } = await seeker.put('/me/cv/skills', { skills: ['Till'], base_revision: 0 });
    expect(body.revisions).toMatchObject({ motivation: 1, skills: 1, slots: 0 });
  });
});
