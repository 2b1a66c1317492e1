import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { encodeCursor } from '../../src/lib/cursor';
import { createVisibleSeeker, signIn } from '../support/accounts';
import { sendText } from '../support/chat';
import { sendOffer } from '../support/offers';
import {
  askSupport,
  createStaffBrowser,
  fileReport,
  requestVerification,
  signInStaff,
} from '../support/staff';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const MARKUP = '"></textarea></title><xss onload=a()>';

async function createAccountsWithMarkup() {
  const seeker = await createVisibleSeeker(server, {
    identity: { first_name: MARKUP },
    skills: { skills: [MARKUP] },
    motivation: { motivation: MARKUP },
    experiences: {
      experiences: [
        {
          id: randomUUID(),
          title: MARKUP,
          employer: MARKUP,
          description: MARKUP,
          start_month: '2024-01',
          end_month: null,
        },
      ],
    },
    education: { education: [{ id: randomUUID(), title: MARKUP, school: MARKUP, year: 2020 }] },
  });
  const recruiter = await signIn(server, 'recruiter');
  await recruiter.put('/me/recruiter-profile', {
    company_name: MARKUP,
    contact_name: MARKUP,
    business_type: 'shop',
  });
  return { seeker, recruiter };
}

test('markup in every user field stays text on every page that shows it', async () => {
  const admin = await signInStaff(server, 'admin');
  const { seeker, recruiter } = await createAccountsWithMarkup();
  const { body: offer } = await sendOffer(recruiter, [seeker], { address: MARKUP, note: MARKUP });
  const conversationId = `hire-${recruiter.id}-${seeker.id}`;
  await sendText(recruiter, conversationId, MARKUP);
  const urls = [
    ...['inbox', 'reports', 'verifications', 'users', 'audit'].map((name) => `/staff/${name}`),
    `/staff/users?${new URLSearchParams({ query: MARKUP })}`,
    `/staff/users/${seeker.id}`,
    `/staff/users/${recruiter.id}`,
    (await askSupport(seeker, MARKUP)).threadUrl,
    (await askSupport(recruiter, MARKUP)).threadUrl,
    await fileReport(recruiter, 'cv', seeker.id, MARKUP),
    await fileReport(seeker, 'business', recruiter.id),
    await fileReport(seeker, 'thread', conversationId),
    await fileReport(seeker, 'offer', offer.id),
    await requestVerification(server, recruiter, `example.com/${MARKUP}`),
  ];
  await admin.submitForm(`/staff/users/${recruiter.id}/suspend`, { reason: MARKUP });

  for (const url of urls) {
    const html = await admin.readPage(url);
    expect(html, url).toContain('&lt;xss');
    expect(html, url).not.toContain('<xss');
  }
});

test('markup in a refused form stays text', async () => {
  const { html } = await createStaffBrowser(server).post('/staff/sign-in', { email: MARKUP });
  expect(html).toContain('value="&quot;>&lt;/textarea>');
});

test('pages allow no inline script or style', async () => {
  const { headers } = await createStaffBrowser(server).get('/staff/sign-in');
  expect(headers['content-security-policy']).toMatch(/^default-src 'self';(?!.*unsafe)/);
});

test.each(['inbox', 'reports', 'verifications', 'audit'])(
  '/staff/%s refuses a forged cursor',
  async (name) => {
    const admin = await signInStaff(server, 'admin');
    const sortKeys = [
      [0, '\0'],
      [Number.MAX_SAFE_INTEGER, randomUUID()],
      [Number.MAX_SAFE_INTEGER, 1],
      [],
    ];
    for (const sortKey of sortKeys) {
      expect((await admin.get(`/staff/${name}?cursor=${encodeCursor(sortKey)}`)).status).toBe(400);
    }
  },
);
