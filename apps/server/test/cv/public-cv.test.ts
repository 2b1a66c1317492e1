import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createVisibleSeeker } from '../support/accounts';
import { STACK_URL } from '../support/stack';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

test.each([
  [{ phone: '0612345678', allow_phone: true }, true],
  [{ phone: '0612345678', allow_phone: false }, false],
  [{ phone: null, allow_phone: true }, false],
])('identity %j gives can_call %s', async (identity, expected) => {
  const seeker = await createVisibleSeeker(server, {
    identity: { first_name: 'Inès', ...identity },
  });
  expect((await server.anonymous.get(`/candidates/${seeker.id}`)).body.can_call).toBe(expected);
});

test('no field of a card or a public CV holds a phone number or an email', async () => {
  const id = randomUUID();
  const text = '06 98 76 54 32 ines@example.com';
  const seeker = await createVisibleSeeker(server, {
    identity: { first_name: text, phone: '0698765432', allow_phone: true },
    skills: { skills: [text] },
    motivation: { motivation: text },
    education: { education: [{ id, title: text, school: text, year: 2020 }] },
    experiences: {
      experiences: [{ id, title: text, employer: text, description: text, start_month: '2020-01' }],
    },
  });
  const { body: cv } = await server.anonymous.get(`/candidates/${seeker.id}`);
  const { body: stack } = await server.anonymous.get(STACK_URL);
  expect(cv.motivation).toBe('••• •••');
  expect(JSON.stringify([cv, stack])).not.toMatch(/98 ?76 ?54 ?32|@/);
});

test.each([
  ['/me/availability', { is_available: false }],
  ['/me/cv/identity', { first_name: '' }],
  ['/me/cv/activities', { activity_ids: [] }],
  ['/me/cv/locations', { city_ids: [] }],
])('the CV answers 404 after PUT %s %j', async (url, body) => {
  const seeker = await createVisibleSeeker(server);
  await seeker.put(url, body);
  expect((await server.anonymous.get(`/candidates/${seeker.id}`)).status).toBe(404);
});
