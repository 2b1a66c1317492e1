import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@onhand/core/durations';
import { expect, test } from 'vitest';
import { createVisibleSeeker, signIn } from '../support/accounts';
import { runScheduledJob } from '../support/jobs';
import { deliverMailSubjects } from '../support/notifications';
import { listStackIds } from '../support/stack';
import { setUpTestServer } from '../support/test-server';

const REMINDER = 'Are you still available?';
const SWITCH_OFF = 'Your availability is switched off';

const server = await setUpTestServer();

async function advanceDays(dayCount: number) {
  server.clock.advanceTime(dayCount * DAY_MS);
  await runScheduledJob(server, 'expire_availability');
  await runScheduledJob(server, 'check_idle_seekers');
}

test('a seeker is reminded once, after 10 idle days', async () => {
  const seeker = await createVisibleSeeker(server);
  await advanceDays(9);
  expect(await deliverMailSubjects(server, seeker)).toEqual([]);
  await advanceDays(1);
  expect(await deliverMailSubjects(server, seeker)).toEqual([REMINDER]);
  await advanceDays(3);
  expect(await deliverMailSubjects(server, seeker)).toEqual([REMINDER]);
});

test('after 14 idle days a seeker is switched off and told once', async () => {
  const seeker = await createVisibleSeeker(server);
  await advanceDays(10);
  await advanceDays(4);
  expect(await listStackIds(server)).toEqual([]);
  await advanceDays(1);
  expect(await deliverMailSubjects(server, seeker)).toEqual([REMINDER, SWITCH_OFF]);
});

test('the own CV gives the cause until the seeker switches on', async () => {
  const seeker = await createVisibleSeeker(server);
  await advanceDays(14);
  expect((await seeker.post('/me/app-use')).body).toMatchObject({
    is_available: false,
    is_off_for_idleness: true,
  });
  const { body } = await seeker.put('/me/availability', { is_available: true });
  expect(body).toMatchObject({ is_visible: true, is_off_for_idleness: false });
});

test('opening the app restarts the count', async () => {
  const seeker = await createVisibleSeeker(server);
  await advanceDays(10);
  await seeker.post('/me/app-use');
  await advanceDays(10);
  expect(await deliverMailSubjects(server, seeker)).toEqual([REMINDER, REMINDER]);
});

test('days spent off until a date are not idle days', async () => {
  const seeker = await createVisibleSeeker(server);
  await seeker.put(`/me/availability/exceptions/${randomUUID()}`, {
    kind: 'away',
    date: '2040-01-22',
  });
  await advanceDays(15);
  await advanceDays(5);
  expect(await listStackIds(server)).toEqual([seeker.id]);
  expect(await deliverMailSubjects(server, seeker)).toEqual([]);
});

test('a seeker whose CV is in no stack is left alone', async () => {
  const seeker = await signIn(server, 'seeker');
  await advanceDays(14);
  expect(await deliverMailSubjects(server, seeker)).toEqual([]);
});
