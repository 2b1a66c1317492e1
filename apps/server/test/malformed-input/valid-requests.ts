import { randomUUID } from 'node:crypto';
import { CV_SECTIONS, pickSection } from '@onhand/core/cv/content';
import { XP_RULE_KEYS } from '@onhand/core/cv/xp';
import { TYPICAL_CV } from '../cv-export/sample-cvs';
import { LYON, readLatestCode, requestEmailChange, WAITER } from '../support/accounts';
import { RECRUITER_PROFILE } from '../support/chat';
import { createOffer, OFFER } from '../support/offers';
import { createImage } from '../support/photos';
import { askSupport, fileReport, requestVerification } from '../support/staff';
import type { TestServer } from '../support/test-server';
import { Cursor } from './mutations';

export type RequestParts = Partial<Record<'params' | 'query' | 'body', object>>;
export type Fixture = Awaited<ReturnType<typeof createFixture>>;
/** Returns one request for each form that the input can take. */
type RequestBuilder = (fixture: Fixture) => RequestParts[] | Promise<RequestParts[]>;

const TIME_MS = Date.parse(OFFER.starts_at);
const STACK = { activity_id: WAITER, city_id: LYON };
const LOCAL_PERIOD = { date: '2040-01-03', start_time: '19:00', end_time: '23:00' };
const PERIODS = [LOCAL_PERIOD, { free_from: OFFER.starts_at, free_to: OFFER.ends_at }];
const SEARCHES = [
  ...PERIODS.map((period) => ({ ...STACK, ...period, radius_km: 10 })),
  { ...STACK, when: 'tonight', contract_type: ['freelance'], skill: ['Bar'], weekday: [4] },
  { ...STACK, max_salary: 15, salary_period: 'hour', min_xp: 10 },
];
const STACK_CURSOR = new Cursor([-40, -TIME_MS, randomUUID()]);

export async function createFixture(server: TestServer) {
  const { recruiter, seeker, id: offerId } = await createOffer(server);
  const conversationId = `hire-${recruiter.id}-${seeker.id}`;
  const existingIds = [recruiter.id, seeker.id, offerId, conversationId];
  return { server, recruiter, seeker, offerId, conversationId, existingIds };
}

function getLastSegment(url: string) {
  return url.split('/').at(-1);
}

/** Keyed by the path segment that precedes the parameter. */
export const PARAMETER_BUILDERS: Record<string, (fixture: Fixture) => string | Promise<string>> = {
  blocks: ({ recruiter }) => recruiter.id,
  candidates: ({ seeker }) => seeker.id,
  conversations: ({ conversationId }) => conversationId,
  exceptions: () => randomUUID(),
  inbox: async ({ seeker }) => getLastSegment((await askSupport(seeker)).threadUrl),
  invitees: ({ seeker }) => seeker.id,
  legal: () => 'terms',
  offers: ({ offerId }) => offerId,
  async photos({ seeker }) {
    const { body } = await seeker.put('/me/photo', await createImage().png().toBuffer());
    return getLastSegment(body.photo_url);
  },
  reports: async ({ recruiter, seeker }) =>
    getLastSegment(await fileReport(recruiter, 'cv', seeker.id)),
  'saved-searches': async ({ recruiter }) =>
    (await recruiter.post('/me/saved-searches', STACK)).body.id,
  sessions: async ({ seeker }) => (await seeker.get('/me/sessions')).body.items[0].id,
  shortlist: ({ seeker }) => seeker.id,
  users: ({ seeker }) => seeker.id,
  verifications: async ({ server, recruiter }) =>
    getLastSegment(await requestVerification(server, recruiter)),
};

function toBodies(...bodies: object[]) {
  return bodies.map((body) => ({ body }));
}

function toQueries(...queries: object[]) {
  return queries.map((query) => ({ query }));
}

const SECTION_BUILDERS = CV_SECTIONS.map((section) => [
  `PUT /me/cv/${section}`,
  // A stale base_revision is refused before the content is written, so one form has none.
  () => {
    const content = pickSection(TYPICAL_CV, section);
    return toBodies(content, { ...content, base_revision: 1 });
  },
]);

export const REQUEST_BUILDERS: Record<string, RequestBuilder> = {
  'POST /auth/request-code': ({ seeker }) => toBodies({ email: seeker.email }),
  async 'POST /auth/verify'({ server, seeker: { email } }) {
    await server.anonymous.post('/auth/request-code', { email });
    return toBodies({ email, code: readLatestCode(server, email), role: 'seeker' });
  },
  'POST /me/email/request-code': () => toBodies({ email: 'new@example.com' }),
  'PUT /me/email': async ({ server, seeker }) =>
    toBodies(await requestEmailChange(server, seeker, 'new@example.com')),
  'GET /legal/:document': () => toQueries({ locale: 'fr' }),
  'PUT /me/settings': () => toBodies({ locale: 'fr', notifications_enabled: true }),
  'PUT /me/device': () => toBodies({ push_token: 'ExponentPushToken[abcdefghijklmnopqrstuv]' }),

  ...Object.fromEntries(SECTION_BUILDERS),
  'PUT /me/availability': () => toBodies({ is_available: true }),
  'PUT /me/availability/exceptions/:id': () =>
    toBodies({ kind: 'free', ...LOCAL_PERIOD }, { kind: 'away', date: LOCAL_PERIOD.date }),
  'PUT /me/photo': async () =>
    toBodies(await createImage().png().toBuffer(), await createImage().jpeg().toBuffer()),
  'GET /photos/:id': () => toQueries({ size: 'full' }),
  'POST /me/cv/import': async ({ seeker }) => toBodies((await seeker.get('/me/cv/pdf')).body),
  'GET /me/cv/pdf': () => toQueries({ locale: 'fr' }),
  'GET /me/cv/json-resume': () => toQueries({ locale: 'fr' }),

  'GET /stack': () =>
    toQueries(...SEARCHES, { ...STACK, cursor: STACK_CURSOR }, { ...SEARCHES[0], offset: 20 }),
  'GET /stack/suggestions': () => toQueries(...SEARCHES),
  'POST /stack/changes': ({ seeker }) => [
    { query: SEARCHES[0], body: { candidate_ids: [seeker.id], next_cursor: STACK_CURSOR } },
  ],
  'GET /stack/pay-range': () => toQueries({ ...STACK, salary_period: 'hour' }),
  'GET /period': () => toQueries(...PERIODS.map((period) => ({ ...period, city_id: LYON }))),
  'POST /me/saved-searches': () => toBodies(...SEARCHES),
  'PUT /me/shortlist/:candidate_id': () => toBodies({ note: 'Call on Friday' }),
  'POST /me/candidate-marks': ({ seeker }) => toBodies({ candidate_ids: [seeker.id] }),

  'PUT /me/recruiter-profile': () => toBodies(RECRUITER_PROFILE),
  async 'GET /me/verification'({ server, recruiter }) {
    await requestVerification(server, recruiter);
    return [{}];
  },
  'PUT /me/verification': () =>
    toBodies({ company_number: '123 456 782', website: 'https://example.com/menu?day=1' }),
  'GET /conversations': ({ conversationId }) =>
    toQueries({ cursor: new Cursor([TIME_MS, conversationId]) }),
  'POST /conversations': ({ seeker }) =>
    toBodies({ kind: 'hire', candidate_id: seeker.id }, { kind: 'support' }),
  'GET /conversations/:id/messages': () => toQueries({ after_seq: 0 }, { before_seq: 2 }),
  'POST /conversations/:id/messages': () => toBodies({ client_id: randomUUID(), text: 'Hello' }),
  'POST /conversations/:id/read': () => toBodies({ seq: 1 }),

  'POST /offers': ({ seeker }) => {
    const offer = { ...OFFER, note: 'Black shirt', candidate_ids: [seeker.id] };
    return toBodies(offer, { ...offer, hourly_rate: '14,50 €', client_id: randomUUID() });
  },
  'GET /offers': ({ offerId }) =>
    toQueries({ period: 'past', cursor: new Cursor([TIME_MS, offerId]) }),
  'POST /offers/:id/invitees': ({ seeker }) => toBodies({ candidate_ids: [seeker.id] }),
  'POST /reports': ({ seeker, recruiter, conversationId, offerId }) =>
    Object.entries({
      cv: seeker.id,
      business: recruiter.id,
      thread: conversationId,
      offer: offerId,
    }).map(([kind, target_id]) => ({ body: { kind, target_id, reason: 'scam', details: 'Fees' } })),

  'GET /staff/inbox': ({ conversationId }) =>
    toQueries({ status: 'open', cursor: new Cursor([TIME_MS, conversationId]) }),
  'GET /staff/inbox/:user_id': () => toQueries({ before_seq: 2 }),
  'POST /staff/inbox/:user_id/reply': () => toQueries({ client_id: randomUUID(), text: 'Hello' }),
  'POST /staff/inbox/:user_id/status': () => toQueries({ is_open: 'false', seen_seq: 1 }),
  'GET /staff/reports': () => toQueries({ cursor: new Cursor([TIME_MS, randomUUID()]) }),
  'POST /staff/reports/:report_id/resolve': () =>
    toQueries(
      { outcome: 'content_removed', parts: ['skills'] },
      { outcome: 'suspended', reason: 'Scam' },
    ),
  'GET /staff/verifications': () => toQueries({ cursor: new Cursor([TIME_MS, randomUUID()]) }),
  'POST /staff/verifications/:request_id/decide': () =>
    toQueries({ status: 'rejected', rejection_reason: 'Unknown number' }),
  'GET /staff/users': ({ seeker }) => toQueries({ query: 'Inès' }, { query: seeker.id }),
  'POST /staff/users/:user_id/suspend': () => toQueries({ reason: 'Scam' }),
  'POST /staff/users/:user_id/reward': () =>
    toQueries({ reward_id: randomUUID(), points: 10, note: 'Workshop' }),
  'POST /staff/xp-rules': () => toQueries(Object.fromEntries(XP_RULE_KEYS.map((key) => [key, 10]))),
  'GET /staff/audit': () => toQueries({ cursor: new Cursor([TIME_MS, 1]) }),
};
