import { randomUUID } from 'node:crypto';
import { type Role, ROLES } from '@onhand/core/contract/endpoint';
import { CV_SECTIONS, pickSection } from '@onhand/core/cv/content';
import { DAY_MS } from '@onhand/core/durations';
import { expect } from 'vitest';
import { TYPICAL_CV } from '../cv-export/sample-cvs';
import {
  type Account,
  changeEmail,
  createVisibleSeeker,
  LYON,
  signIn,
  WAITER,
} from '../support/accounts';
import { createRecruiter, openConversation, sendText } from '../support/chat';
import { runScheduledJob } from '../support/jobs';
import { sendOffer } from '../support/offers';
import { createImage } from '../support/photos';
import { askSupport, fileReport, requestVerification, signInStaff } from '../support/staff';
import type { TestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

/** Every text that an account writes holds its marker, and no other text does. */
const MARKERS = { seeker: 'Zephyrine', recruiter: 'Quokkabar' };
const FUTURE_SHIFT = { starts_at: '2040-03-02T18:00:00Z', ends_at: '2040-03-02T22:00:00Z' };

async function expectSuccess(request: ReturnType<Account['get']>) {
  const { status, body } = await request;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

/** Leaves each account an expired session and a previous email, which holds its marker. */
async function createAgedAccounts(server: TestServer) {
  const signInAs = (role: Role) =>
    signIn(server, role, `${MARKERS[role].toLowerCase()}@example.com`);
  for (const role of ROLES) await signInAs(role);
  server.clock.advanceTime(30 * DAY_MS);
  await runScheduledJob(server, 'delete_expired_credentials');
  return {
    seeker: await changeEmail(server, await signInAs('seeker')),
    recruiter: await changeEmail(server, await signInAs('recruiter')),
  };
}

async function fillCv(seeker: Account, text: string) {
  const cv = {
    ...TYPICAL_CV,
    first_name: text,
    motivation: text,
    skills: [text],
    experiences: [{ ...TYPICAL_CV.experiences[0], title: text, employer: text, description: text }],
    education: [{ ...TYPICAL_CV.education[0], title: text, school: text }],
  };
  for (const section of CV_SECTIONS) {
    await expectSuccess(seeker.put(`/me/cv/${section}`, pickSection(cv, section)));
  }
  await expectSuccess(seeker.put('/me/photo', await createImage().jpeg().toBuffer()));
  const exception = { kind: 'free', date: '2040-06-01' };
  await expectSuccess(seeker.put(`/me/availability/exceptions/${randomUUID()}`, exception));
}

async function fillBusiness(recruiter: Account, text: string) {
  const profile = { company_name: text, business_type: 'shop', contact_name: text };
  await expectSuccess(recruiter.put('/me/recruiter-profile', profile));
  for (const skill of [[], [text]]) {
    const search = { activity_id: WAITER, city_id: LYON, skill };
    await expectSuccess(recruiter.post('/me/saved-searches', search));
  }
}

async function bookShift(recruiter: Account, seeker: Account, period: object = {}) {
  const fields = { ...period, address: MARKERS.recruiter, note: MARKERS.recruiter };
  const { id } = await expectSuccess(sendOffer(recruiter, [seeker], fields));
  await expectSuccess(seeker.post(`/offers/${id}/accept`));
  return id;
}

/** Leaves a sign-in code unused and a push undelivered. */
async function fillSharedFeatures(
  server: TestServer,
  account: Account,
  {
    text,
    conversationId,
    otherAccount,
  }: { text: string; conversationId: string; otherAccount: Account },
) {
  await expectSuccess(sendText(account, conversationId, text));
  await fileReport(account, 'thread', conversationId, text);
  await expectSuccess(account.put(`/me/blocks/${otherAccount.id}`));
  await expectSuccess(otherAccount.put(`/me/blocks/${account.id}`));
  await expectSuccess(server.anonymous.post('/auth/request-code', { email: account.email }));
  await expectSuccess(account.get('/me/export'));

  const { threadUrl } = await askSupport(account, text);
  const agent = await signInStaff(server);
  await agent.submitForm(`${threadUrl}/reply`, { client_id: randomUUID(), text: `Hello ${text}` });
}

/** Creates a seeker and a recruiter who have used every feature with each other. */
export async function fillAccounts(server: TestServer) {
  server.clock.advanceTime(-30 * DAY_MS);
  const { seeker, recruiter } = await createAgedAccounts(server);
  await fillBusiness(recruiter, MARKERS.recruiter);
  server.clock.advanceTime(1);
  await fillCv(seeker, MARKERS.seeker);
  await runScheduledJob(server, 'send_search_alerts');

  const pastOfferId = await bookShift(recruiter, seeker);
  server.clock.advanceTime(DAY_MS);
  await expectSuccess(recruiter.post(`/offers/${pastOfferId}/invitees/${seeker.id}/confirm`));
  await expectSuccess(seeker.post(`/offers/${pastOfferId}/confirm`));

  for (const [role, account] of Object.entries({ seeker, recruiter })) {
    const push_token = `ExponentPushToken[${MARKERS[role]}]`;
    await expectSuccess(account.put('/me/device', { push_token }));
  }
  const futureOfferId = await bookShift(recruiter, seeker, FUTURE_SHIFT);
  await expectSuccess(recruiter.get(`/candidates/${seeker.id}`));
  await expectSuccess(recruiter.get(`/candidates/${seeker.id}/phone`));
  await expectSuccess(recruiter.put(`/me/shortlist/${seeker.id}`, { note: MARKERS.recruiter }));

  await fileReport(recruiter, 'cv', seeker.id);
  await fileReport(seeker, 'business', recruiter.id);
  await fileReport(seeker, 'offer', futureOfferId);
  const admin = await signInStaff(server, 'admin');
  const website = `${MARKERS.recruiter}.example.com`;
  const verificationUrl = await requestVerification(server, recruiter, website);
  await admin.submitForm(`${verificationUrl}/decide`, { status: 'approved' });
  const reward = { reward_id: randomUUID(), points: 10, note: 'Workshop' };
  await admin.submitForm(`/staff/users/${seeker.id}/reward`, reward);

  const otherRecruiter = await createRecruiter(server);
  const otherSeeker = await createVisibleSeeker(server);
  await expectSuccess(openConversation(otherRecruiter, seeker));
  await expectSuccess(openConversation(recruiter, otherSeeker));
  const conversationId = `hire-${recruiter.id}-${seeker.id}`;
  await fillSharedFeatures(server, seeker, {
    text: MARKERS.seeker,
    conversationId,
    otherAccount: otherRecruiter,
  });
  await fillSharedFeatures(server, recruiter, {
    text: MARKERS.recruiter,
    conversationId,
    otherAccount: otherSeeker,
  });

  // CV views are written in the background.
  await waitUntil(() => server.db.selectFrom('cv_views').select('date').executeTakeFirstOrThrow());

  const nationalNumber = TYPICAL_CV.phone.slice('+33'.length);
  return {
    admin,
    conversationId,
    seeker: { ...seeker, searchTerms: [seeker.id, seeker.email, MARKERS.seeker, nationalNumber] },
    recruiter: { ...recruiter, searchTerms: [recruiter.id, recruiter.email, MARKERS.recruiter] },
  };
}
