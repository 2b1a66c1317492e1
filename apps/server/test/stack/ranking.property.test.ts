import { DAY_MS } from '@onhand/core/durations';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { recalculateAllCandidates } from '../../src/features/xp/recalculate-all';
import { updateXpRules } from '../../src/features/xp/rules';
import { type Account, LYON, signIn, WAITER } from '../support/accounts';
import { createImage } from '../support/photos';
import { setUpTestServer } from '../support/test-server';
import { ACTIVITY_IDS, CITY_IDS, round, SEEKER_COUNT } from './ranking-arbitraries';
import { RankingModel } from './ranking-model';

const server = await setUpTestServer();
const photo = await createImage().png().toBuffer();
let model: RankingModel;
let accounts: Account[];

function sendEdit(account: Account, url: string, body) {
  if (url !== '/me/photo') return account.put(url, body);
  return body.hasPhoto ? account.put(url, photo) : account.delete(url);
}

async function applyEdit({ seekerIndex, url, body }) {
  Object.assign(model.seekers[seekerIndex], body);
  model.recordUse(model.seekers[seekerIndex], server.clock.now());
  expect(await sendEdit(accounts[seekerIndex], url, body)).toMatchObject({ status: 200 });
}

async function applyRetune(ruleChanges) {
  Object.assign(model.rules, ruleChanges);
  await updateXpRules(server.db, ruleChanges);
  await recalculateAllCandidates(server.services);
}

/** Every seeker starts visible, and the first is one day from a streak reward. */
async function createInitialState() {
  await server.resetState();
  model = new RankingModel();
  accounts = [];
  for (let seekerIndex = 0; seekerIndex < SEEKER_COUNT; seekerIndex++) {
    accounts.push(await signIn(server, 'seeker'));
    model.addSeeker(accounts[seekerIndex].id, server.clock.now());
    await applyEdit({ seekerIndex, url: '/me/cv/identity', body: { first_name: 'Inès' } });
    await applyEdit({ seekerIndex, url: '/me/cv/activities', body: { activity_ids: [WAITER] } });
    await applyEdit({ seekerIndex, url: '/me/cv/locations', body: { city_ids: [LYON] } });
  }
  for (let dayCount = 1; dayCount < 6; dayCount++) {
    server.clock.advanceTime(DAY_MS);
    await applyEdit({ seekerIndex: 0, url: '/me/availability', body: { is_available: true } });
  }
}

function toFilterQuery({ contractTypes, skills, weekdays, minXp, maxHourlySalary }) {
  return new URLSearchParams([
    ...contractTypes.map((type) => ['contract_type', type]),
    ...skills.map((skill) => ['skill', skill]),
    ...weekdays.map((weekday) => ['weekday', weekday]),
    ['min_xp', minXp],
    ['max_salary', maxHourlySalary],
    ['salary_period', 'hour'],
  ]);
}

async function expectStack(url: string, expectedSeekers) {
  expect((await server.anonymous.get(url)).body).toMatchObject({
    total: expectedSeekers.length,
    items: expectedSeekers.map((seeker) => ({
      id: seeker.id,
      xp: model.getXp(seeker),
      first_name: seeker.first_name,
      main_activity_id: seeker.activity_ids[0],
    })),
  });
}

async function expectServerToMatchModel(filterSets) {
  for (const [index, seeker] of model.seekers.entries()) {
    expect((await accounts[index].get('/me/cv')).body).toMatchObject({
      xp: model.getXp(seeker),
      completion_pct: model.getCompletionPct(seeker),
    });
    expect((await accounts[index].get('/me/ranks')).body.items).toEqual(model.listRanks(seeker));
  }
  for (const activityId of ACTIVITY_IDS) {
    for (const cityId of CITY_IDS) {
      const url = `/stack?activity_id=${activityId}&city_id=${cityId}`;
      const stack = model.listStack(activityId, cityId);
      await expectStack(url, stack);
      for (const filters of filterSets) {
        const matches = stack.filter((seeker) => model.matchesFilters(seeker, filters));
        await expectStack(`${url}&${toFilterQuery(filters)}`, matches);
      }
    }
  }
}

test('XP, stacks, totals and ranks equal the model after concurrent edits and retunes', async () => {
  const rounds = fc.array(round, { minLength: 5, maxLength: 10 });
  await fc.assert(
    fc.asyncProperty(rounds, async (generatedRounds) => {
      await createInitialState();
      for (const { elapsedMs, edits, ruleChanges, filters } of generatedRounds) {
        server.clock.advanceTime(elapsedMs);
        const hasRetune = Object.keys(ruleChanges).length > 0;
        await Promise.all([...edits.map(applyEdit), hasRetune && applyRetune(ruleChanges)]);
        await expectServerToMatchModel(filters);
      }
    }),
    { seed: 20270108, numRuns: 10, endOnFailure: true },
  );
}, 180_000);
