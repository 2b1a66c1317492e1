import { CV_SECTIONS, pickSection } from '@onhand/core/cv/content';
import type { XpRules } from '@onhand/core/cv/xp';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { checkDerivedTables } from '../../src/cli/derived-tables';
import { awardCountsMigration } from '../../src/db/migrations/020-award-counts';
import { runTransaction } from '../../src/db/transaction';
import { grantReward } from '../../src/features/xp/grant-reward';
import { recalculateAllCandidates, retuneXpRules } from '../../src/features/xp/recalculate-all';
import { TYPICAL_CV } from '../cv-export/sample-cvs';
import { createVisibleSeeker } from '../support/accounts';
import { STACK_URL } from '../support/stack';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer({ hasOwnDatabase: true });

function createTypicalSeeker(overrides = {}) {
  const sections = CV_SECTIONS.map((section) => [section, pickSection(TYPICAL_CV, section)]);
  return createVisibleSeeker(server, { ...Object.fromEntries(sections), ...overrides });
}

function startRetune(changes: Partial<XpRules>) {
  return runTransaction(server.services, ({ db }) => retuneXpRules(db, changes));
}

async function runRetune(changes: Partial<XpRules>) {
  await startRetune(changes);
  await recalculateAllCandidates(server.services);
}

async function expectFreshRecalculationToAgree() {
  const options = { now: server.clock.now(), shouldRebuild: false };
  expect(await checkDerivedTables(server.db, options)).toEqual({
    candidateIds: [],
    countRowCount: 0,
  });
}

test('a retune of every rule equals a fresh recalculation', async () => {
  const { id } = await createTypicalSeeker();
  await runTransaction(server.services, (context) =>
    grantReward(context, id, { key: 'welcome', points: 7 }),
  );
  await (await createVisibleSeeker(server)).put('/me/availability', { is_available: false });
  await runRetune(Object.fromEntries(CV_SECTIONS.map((section, index) => [section, 111 * index])));
  await expectFreshRecalculationToAgree();
});

test('awards that were earned under a rule of 0 points count after a retune', async () => {
  await runRetune({ experiences: 0 });
  const { experiences } = TYPICAL_CV;
  const seeker = await createTypicalSeeker({
    experiences: { experiences: experiences.slice(0, 1) },
  });
  expect((await seeker.put('/me/cv/experiences', { experiences })).status).toBe(200);
  await runRetune({ experiences: 30 });
  await expectFreshRecalculationToAgree();
});

test("a retune keeps a first name that holds the card's own JSON", async () => {
  const first_name = 'A,"xp":40,';
  await createVisibleSeeker(server, { identity: { first_name } });
  await runRetune({ activities: 100 });
  expect((await server.anonymous.get(STACK_URL)).body.items).toMatchObject([
    { first_name, xp: 120 },
  ]);
});

test('a stack that was read before a retune shows the new XP after it', async () => {
  await createVisibleSeeker(server);
  await server.anonymous.get(STACK_URL);
  await runRetune({ activities: 100 });
  expect((await server.anonymous.get(STACK_URL)).body.items).toMatchObject([{ xp: 120 }]);
});

test.each([
  ['unchanged rules', () => runRetune({})],
  ['rules of 0 points', () => runRetune({ experiences: 0, education: 0 })],
  ['an unfinished retune', () => startRetune({ experiences: 10, education: 5 })],
])('the migration derives the award counts under %s', async (_name, changeRules) => {
  await createTypicalSeeker();
  await changeRules();
  const events = server.db.selectFrom('xp_events').select(['key', 'award_count']).orderBy('key');
  const expectedEvents = await events.execute();
  expect(expectedEvents.some(({ award_count }) => award_count > 1)).toBe(true);
  await sql
    .raw(`alter table xp_events drop award_count; ${awardCountsMigration}`)
    .execute(server.db);
  expect(await events.execute()).toEqual(expectedEvents);
});
