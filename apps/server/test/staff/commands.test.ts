import { expect, test } from 'vitest';
import { TOTP_PERIOD_MS } from '../../dev/totp-code';
import { runAdminCommand } from '../support/admin-command';
import { createStaffBrowser, enrollStaff, signInStaff, submitStaffCodes } from '../support/staff';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

test('staff add prints a working enrolment link', async () => {
  // The command reads the system clock.
  server.clock.setTime(new Date().toISOString());
  const { stdout } = await runAdminCommand(server, 'staff', 'add', ' Lea@Example.com', 'Léa');
  const [enrollmentUrl] = /https:\S+/.exec(stdout);
  expect(await createStaffBrowser(server).readPage(enrollmentUrl)).toContain('lea@example.com');
});

test('staff list prints the role and the enrolment state', async () => {
  const { email } = await enrollStaff(server, 'admin', 'Léa');
  const { stdout } = await runAdminCommand(server, 'staff', 'list');
  expect(stdout).toBe(`${email}\tadmin\tenrolled\tLéa\n`);
});

test.each(['reset', 'remove'])(
  'staff %s revokes the session and the authenticator',
  async (command) => {
    const member = await signInStaff(server);
    await runAdminCommand(server, 'staff', command, member.email);
    expect((await member.get('/staff/inbox')).headers.location).toBe('/staff/sign-in');
    const unusedCode = member.generateTotpCode(TOTP_PERIOD_MS);
    expect((await submitStaffCodes(server, member, unusedCode)).status).toBe(400);
  },
);

test('staff remove fails for an unknown email', async () => {
  await expect(runAdminCommand(server, 'staff', 'remove', 'lea@example.com')).rejects.toMatchObject(
    {
      stderr: 'No staff member has the email lea@example.com.\n',
    },
  );
});
