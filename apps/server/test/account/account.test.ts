import { expect, test } from 'vitest';
import { createVisibleSeeker, signIn } from '../support/accounts';
import { createImage, listPhotoFiles } from '../support/photos';
import { STACK_URL } from '../support/stack';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const photo = await createImage().png().toBuffer();

test('a settings update keeps the settings that it omits', async () => {
  const seeker = await signIn(server, 'seeker');
  await seeker.put('/me/settings', { notifications_enabled: false });
  expect((await seeker.get('/me')).body).toMatchObject({
    locale: 'en',
    notifications_enabled: false,
  });
});

test('the export holds the account, the CV, its photo and its XP events', async () => {
  const seeker = await createVisibleSeeker(server);
  await seeker.put('/me/photo', photo);
  expect((await seeker.get('/me/export')).body).toMatchObject({
    user: { email: seeker.email },
    cv: { first_name: 'Inès' },
    photo: expect.stringMatching(/^data:image\/webp;base64,/),
    xp_events: expect.arrayContaining([expect.objectContaining({ key: 'identity', points: 50 })]),
  });
});

test('deletion removes the CV from the stack and its total', async () => {
  const seeker = await createVisibleSeeker(server);
  await seeker.delete('/me');
  expect((await server.anonymous.get(STACK_URL)).body).toMatchObject({ items: [], total: 0 });
});

test('deletion erases the photo files', async () => {
  const seeker = await createVisibleSeeker(server);
  await seeker.put('/me/photo', photo);
  await seeker.delete('/me');
  expect(await listPhotoFiles(server)).toEqual([]);
});

test('deletion ends the sessions of other devices', async () => {
  const phone = await signIn(server, 'recruiter');
  const laptop = await signIn(server, 'recruiter', phone.email);
  await phone.delete('/me');
  expect((await laptop.get('/me')).status).toBe(401);
});
