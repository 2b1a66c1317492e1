import { HOUR_MS } from '@onhand/core/durations';
import { expect, test } from 'vitest';
import { TOTP_PERIOD_MS } from '../../dev/totp-code';
import { readLatestCode, signIn } from '../support/accounts';
import {
  createStaffBrowser,
  enrollStaff,
  inviteStaff,
  signInStaff,
  submitStaffCodes,
} from '../support/staff';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const STALE_OFFSET_MS = -10 * TOTP_PERIOD_MS;

test('both codes open a session, in a cookie that scripts and other sites cannot use', async () => {
  const member = await enrollStaff(server);
  const { headers } = await submitStaffCodes(server, member, member.generateTotpCode());
  expect(headers['set-cookie']).toMatch(
    /^staff_session=[\w-]+; Path=\/staff; HttpOnly; Secure; SameSite=Strict$/,
  );
});

test('a right authenticator code does not make up for a wrong email code', async () => {
  const { post, email, generateTotpCode } = await enrollStaff(server);
  await post('/staff/sign-in', { email });
  const code = readLatestCode(server, email) === '000000' ? '000001' : '000000';
  const { status } = await post('/staff/sign-in/codes', {
    email,
    code,
    totp_code: generateTotpCode(),
  });
  expect(status).toBe(400);
});

test('a mistyped authenticator code is refused, and leaves the email code valid', async () => {
  const member = await enrollStaff(server);
  const { email, generateTotpCode } = member;
  expect((await submitStaffCodes(server, member, generateTotpCode(STALE_OFFSET_MS))).status).toBe(
    400,
  );
  const code = readLatestCode(server, email);
  const totp_code = generateTotpCode().replace(/^\d{3}/, '$& ');
  expect((await member.post('/staff/sign-in/codes', { email, code, totp_code })).status).toBe(303);
});

test('an authenticator code works once', async () => {
  const member = await signInStaff(server);
  expect((await submitStaffCodes(server, member, member.generateTotpCode())).status).toBe(400);
});

test('a sign-in ends the session that it replaces in that browser', async () => {
  const member = await signInStaff(server);
  const replacedSession = createStaffBrowser(server);
  Object.assign(replacedSession.cookies, member.cookies);
  await replacedSession.readPage('/staff/inbox');
  await submitStaffCodes(server, member, member.generateTotpCode(TOTP_PERIOD_MS));
  await member.readPage('/staff/inbox');
  expect((await replacedSession.get('/staff/inbox')).headers.location).toBe('/staff/sign-in');
});

test('a refused sign-in keeps the current session', async () => {
  const member = await signInStaff(server);
  await submitStaffCodes(server, member, member.generateTotpCode(STALE_OFFSET_MS));
  expect((await member.get('/staff/inbox')).status).toBe(200);
});

test('ten wrong authenticator codes stop even a right one', async () => {
  const member = await enrollStaff(server);
  const { post, email, generateTotpCode } = member;
  for (let index = 0; index < 10; index++) {
    if (index % 5 === 0) await post('/staff/sign-in', { email });
    const code = readLatestCode(server, email);
    await post('/staff/sign-in/codes', {
      email,
      code,
      totp_code: generateTotpCode(STALE_OFFSET_MS),
    });
  }
  expect(await submitStaffCodes(server, member, generateTotpCode())).toMatchObject({
    status: 429,
    html: expect.stringContaining('Try again in 24 hr.'),
  });
});

test('sign-in answers a non-member exactly as it answers a staff member', async () => {
  const member = await enrollStaff(server);
  const nonMember = { ...createStaffBrowser(server), email: 'non-member@example.com' };
  const answers = [];
  for (const visitor of [member, nonMember]) {
    const { status, html } = await submitStaffCodes(
      server,
      visitor,
      member.generateTotpCode(STALE_OFFSET_MS),
    );
    answers.push({
      status,
      html: html.replaceAll(visitor.email, '').replace(/value="\d{6}"/g, ''),
    });
  }
  expect(answers[1]).toEqual(answers[0]);
});

test("a code for the app's sign-in does not open the staff pages", async () => {
  const { post, email, generateTotpCode } = await enrollStaff(server);
  await server.anonymous.post('/auth/request-code', { email });
  const code = readLatestCode(server, email);
  expect(
    (await post('/staff/sign-in/codes', { email, code, totp_code: generateTotpCode() })).status,
  ).toBe(400);
});

test("an app session with a staff member's email is no staff session", async () => {
  const member = await enrollStaff(server);
  const { token } = await signIn(server, 'recruiter', member.email);
  Object.assign(member.cookies, { session: token, staff_session: token });
  expect((await member.get('/staff/inbox')).headers.location).toBe('/staff/sign-in');
});

test('a member cannot sign in before confirming the enrolment', async () => {
  const member = await inviteStaff(server);
  expect((await submitStaffCodes(server, member, member.generateTotpCode())).status).toBe(400);
});

test('an enrolment link works once', async () => {
  const member = await enrollStaff(server);
  expect((await member.get(member.enrollmentUrl)).status).toBe(404);
});

test('an enrolment link expires after 48 hours', async () => {
  const member = await inviteStaff(server);
  server.clock.advanceTime(48 * HOUR_MS);
  expect((await member.get(member.enrollmentUrl)).status).toBe(404);
});

test('no row, mail or log line holds the setup key or a token', async () => {
  const invitee = await inviteStaff(server);
  const member = await signInStaff(server);
  const storedText = JSON.stringify([
    await server.db.selectFrom('staff_members').selectAll().execute(),
    await server.db.selectFrom('staff_sessions').selectAll().execute(),
    server.mails,
    server.logLines,
  ]);
  const enrollmentToken = new URL(invitee.enrollmentUrl).searchParams.get('token');
  for (const secret of [member.secret, member.cookies.staff_session, enrollmentToken]) {
    expect(storedText).not.toContain(secret);
  }
});

test('a session ends after 12 hours', async () => {
  const member = await signInStaff(server);
  server.clock.advanceTime(12 * HOUR_MS);
  expect((await member.get('/staff/inbox')).headers.location).toBe('/staff/sign-in');
});

test('signing out revokes the token', async () => {
  const member = await signInStaff(server);
  const token = member.cookies.staff_session;
  await member.submitForm('/staff/sign-out');
  member.cookies.staff_session = token;
  expect((await member.get('/staff/inbox')).headers.location).toBe('/staff/sign-in');
});
