import { once } from 'node:events';
import { CLOSE_CODES } from '@onhand/core/contract/events';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { runTransaction } from '../../src/db/transaction';
import { removeStaffMember } from '../../src/features/staff/accounts/members';
import { signIn } from '../support/accounts';
import { listenOnLoopback } from '../support/sockets';
import { askSupport, createStaffBrowser, signInStaff, type StaffBrowser } from '../support/staff';
import { setUpTestServer } from '../support/test-server';

// Stops the periodic refresh, so that every frame here comes from an event.
vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
afterAll(() => void vi.useRealTimers());

const server = await setUpTestServer();
const serverOrigin = await listenOnLoopback(server);

/** Resolves after the frame that every new socket receives. */
async function openStaffSocket({ cookies }: StaffBrowser, origin = serverOrigin) {
  const socket = new WebSocket(`${serverOrigin}/staff/events`, {
    headers: { origin, cookie: `staff_session=${cookies.staff_session}` },
  });
  onTestFinished(() => socket.terminate());
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'message');
  return { socket, closeCode };
}

test('a support message sends a frame that holds no data', async () => {
  const { socket } = await openStaffSocket(await signInStaff(server));
  const [[frame]] = await Promise.all([
    once(socket, 'message'),
    signIn(server, 'seeker').then(askSupport),
  ]);
  expect(JSON.parse(frame)).toEqual({ type: 'refresh' });
});

test('removing a member closes their socket', async () => {
  const agent = await signInStaff(server);
  const { closeCode } = await openStaffSocket(agent);
  await runTransaction(server.services, (context) => removeStaffMember(context, agent.email));
  expect(await closeCode).toBe(CLOSE_CODES.sessionEnded);
});

test('a socket without a session is closed', async () => {
  const { closeCode } = await openStaffSocket(createStaffBrowser(server));
  expect(await closeCode).toBe(CLOSE_CODES.sessionEnded);
});

test('another origin cannot open the socket', async () => {
  const agent = await signInStaff(server);
  await expect(openStaffSocket(agent, 'https://other.test')).rejects.toThrow('403');
});
