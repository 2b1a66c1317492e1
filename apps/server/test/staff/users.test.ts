import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createVisibleSeeker } from '../support/accounts';
import { createRecruiter } from '../support/chat';
import { STACK_URL } from '../support/stack';
import { signInStaff } from '../support/staff';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

async function searchUserIds(query: string) {
  const agent = await signInStaff(server);
  const html = await agent.readPage(`/staff/users?${new URLSearchParams({ query })}`);
  return html.match(/(?<=\/staff\/users\/)[\w-]+/g) ?? [];
}

test.each([
  [' INES', ['seeker']],
  ['chez-p', ['recruiter']],
  ['Paul@Example', ['recruiter']],
  ['%', []],
])('looking up %j finds %j', async (query, expectedRoles) => {
  const accounts = {
    seeker: await createVisibleSeeker(server),
    recruiter: await createRecruiter(server, 'paul@example.com'),
  };
  expect(await searchUserIds(query)).toEqual(expectedRoles.map((role) => accounts[role].id));
});

test('looking up an id finds its account', async () => {
  const { id } = await createRecruiter(server);
  expect(await searchUserIds(id)).toEqual([id]);
});

test('a reward that is submitted twice raises XP in the stack once', async () => {
  const admin = await signInStaff(server, 'admin');
  const { id } = await createVisibleSeeker(server);
  const fields = { reward_id: randomUUID(), points: ' 25', note: 'Workshop' };
  await admin.submitForm(`/staff/users/${id}/reward`, fields);
  await admin.submitForm(`/staff/users/${id}/reward`, fields);
  expect((await server.anonymous.get(STACK_URL)).body.items[0].xp).toBe(65);
});

test('a recruiter cannot be rewarded', async () => {
  const admin = await signInStaff(server, 'admin');
  const { id } = await createRecruiter(server);
  const fields = { reward_id: randomUUID(), points: 25, note: 'Workshop' };
  expect((await admin.post(`/staff/users/${id}/reward`, fields)).status).toBe(404);
});

test("staff see no phone number typed into a CV's text", async () => {
  const motivation = { motivation: 'Call 06 12 34 56 78' };
  const seeker = await createVisibleSeeker(server, { motivation });
  const html = await (await signInStaff(server)).readPage(`/staff/users/${seeker.id}`);
  expect(html).toContain('Call •••');
});
