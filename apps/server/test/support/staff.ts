import { randomUUID } from 'node:crypto';
import { type ParsedUrlQueryInput, stringify } from 'node:querystring';
import { expect } from 'vitest';
import { computeTotpCode, TOTP_PERIOD_MS } from '../../dev/totp-code';
import type { StaffRole } from '../../src/db/tables/staff';
import { runTransaction } from '../../src/db/transaction';
import { addStaffMember } from '../../src/features/staff/accounts/members';
import { type Account, readLatestCode } from './accounts';
import type { ApiClient } from './api-client';
import { sendText } from './chat';
import type { TestServer } from './test-server';

export type StaffBrowser = ReturnType<typeof createStaffBrowser>;

/** Keeps cookies and posts forms, as a browser on the staff pages does. It follows no redirect. */
export function createStaffBrowser({ app, services }: TestServer) {
  const cookies: Record<string, string> = {};
  const headers = { origin: services.config.publicUrl, 'accept-language': 'en' };

  async function sendRequest(method: 'GET' | 'POST', url: string, fields?: ParsedUrlQueryInput) {
    const response = await app.inject({
      method,
      url,
      cookies,
      headers: { ...headers, 'content-type': 'application/x-www-form-urlencoded' },
      body: stringify(fields),
    });
    for (const { name, value } of response.cookies) cookies[name] = value;
    return { status: response.statusCode, headers: response.headers, html: response.body };
  }

  return {
    cookies,
    headers,
    sendRequest,
    get: (url: string) => sendRequest('GET', url),
    post: (url: string, fields?: ParsedUrlQueryInput) => sendRequest('POST', url, fields),
    /** Asserts success, and returns the HTML. */
    async readPage(url: string) {
      const { status, html } = await sendRequest('GET', url);
      expect(status, url).toBe(200);
      return html;
    },
    /** Asserts success. */
    async submitForm(url: string, fields?: ParsedUrlQueryInput) {
      expect((await sendRequest('POST', url, fields)).status, url).toBe(303);
    },
  };
}

/** Adds a member and reads the setup key from their enrolment page, without confirming it. */
export async function inviteStaff(server: TestServer, role: StaffRole = 'agent', name = 'Sam') {
  const email = `${randomUUID()}@example.com`;
  const enrollmentUrl = await runTransaction(server.services, (context) =>
    addStaffMember(context, { email, name, role }),
  );
  const browser = createStaffBrowser(server);
  const [, secret] = /<code>(\w+)</.exec(await browser.readPage(enrollmentUrl));
  const generateTotpCode = (offsetMs = 0) =>
    computeTotpCode(secret, server.clock.now().getTime() + offsetMs);
  return { ...browser, email, enrollmentUrl, secret, generateTotpCode };
}

/** Confirms with the previous time step's code, so that the current one is still unused. */
export async function enrollStaff(server: TestServer, role?: StaffRole, name?: string) {
  const member = await inviteStaff(server, role, name);
  await member.submitForm(member.enrollmentUrl, {
    totp_code: member.generateTotpCode(-TOTP_PERIOD_MS),
  });
  return member;
}

/** Requests an email code, and submits it with `totpCode`. */
export async function submitStaffCodes(
  server: TestServer,
  { post, email }: StaffBrowser & { email: string },
  totpCode: string,
) {
  await post('/staff/sign-in', { email });
  return post('/staff/sign-in/codes', {
    email,
    code: readLatestCode(server, email),
    totp_code: totpCode,
  });
}

export async function signInStaff(server: TestServer, role?: StaffRole, name?: string) {
  const member = await enrollStaff(server, role, name);
  expect((await submitStaffCodes(server, member, member.generateTotpCode())).status).toBe(303);
  return member;
}

export async function askSupport(user: Account, text = 'How to write motivations?') {
  const { id } = (await user.post('/conversations', { kind: 'support' })).body;
  expect((await sendText(user, id, text)).status).toBe(200);
  return { conversationId: id, threadUrl: `/staff/inbox/${user.id}` };
}

export function findNextPageUrl(html: string) {
  return /rel="next" href="([^"]+)"/.exec(html)?.[1].replaceAll('&amp;', '&');
}

/** Returns the address of the report's staff page. */
export async function fileReport(
  reporter: ApiClient,
  kind: string,
  targetId: string,
  details?: string,
) {
  const { status, body } = await reporter.post('/reports', {
    kind,
    target_id: targetId,
    reason: 'scam',
    details,
  });
  expect(status).toBe(200);
  return `/staff/reports/${body.id}`;
}

/** Returns the address of the request's staff page. */
export async function requestVerification(
  server: TestServer,
  recruiter: Account,
  website = 'chez-paul.example.com',
) {
  const { status } = await recruiter.put('/me/verification', {
    company_number: '123 456 782',
    website,
  });
  expect(status).toBe(200);
  const { id } = await server.db
    .selectFrom('verification_requests')
    .select('id')
    .where('recruiter_id', '=', recruiter.id)
    .executeTakeFirstOrThrow();
  return `/staff/verifications/${id}`;
}
