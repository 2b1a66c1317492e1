import { expect, test } from 'vitest';
import { runTransaction } from '../../src/db/transaction';
import { createUser } from '../../src/features/auth/users';
import { recalculateCandidates } from '../../src/features/xp/recalculate';
import { recalculateXpJob, retuneXpRules } from '../../src/features/xp/recalculate-all';
import { loadXpRules } from '../../src/features/xp/rules';
import { createVisibleSeeker } from '../support/accounts';
import { runDueJobs, runScheduledJob } from '../support/jobs';
import { signInStaff } from '../support/staff';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const defaultRules = await loadXpRules(server.db);

/** More than one batch. Each CV holds only a motivation that earns XP. */
function createSeekers() {
  return runTransaction(server.services, async (context) => {
    for (let index = 0; index < 250; index++) {
      await createUser(context, {
        email: `seeker${index}@example.com`,
        role: 'seeker',
        locale: 'en',
      });
    }
    const rows = await context.db
      .updateTable('candidates')
      .set({ motivation: 'a'.repeat(100) })
      .returning('user_id')
      .execute();
    const candidateIds = rows.map((row) => row.user_id);
    await recalculateCandidates(context.db, candidateIds, context.now);
  });
}

function listDistinctXp() {
  return server.db.selectFrom('candidates').select('xp').distinct().execute();
}

test('the page shows the progress of the job queue', async () => {
  await createSeekers();
  const admin = await signInStaff(server, 'admin');
  await admin.submitForm('/staff/xp-rules', { ...defaultRules, motivation: 60 });
  await recalculateXpJob.run(server.services, {});
  expect(await admin.readPage('/staff/xp-rules')).toMatch(/Recalculating.*200 of 250 CVs/);
  await runDueJobs(server);
  expect(await admin.readPage('/staff/xp-rules')).toMatch(/Every CV follows.*250 of 250 CVs/);
});

test('a second change during a recalculation reaches every CV', async () => {
  await createSeekers();
  const admin = await signInStaff(server, 'admin');
  await admin.submitForm('/staff/xp-rules', { ...defaultRules, motivation: 60 });
  await recalculateXpJob.run(server.services, {});
  await admin.submitForm('/staff/xp-rules', { ...defaultRules, motivation: '1 000' });
  await runDueJobs(server);
  expect(await listDistinctXp()).toEqual([{ xp: 1000 }]);
});

test('the schedule resumes a recalculation that has no queued job', async () => {
  await createVisibleSeeker(server);
  await runTransaction(server.services, ({ db }) => retuneXpRules(db, { activities: 100 }));
  await runScheduledJob(server, 'recalculate_xp');
  expect(await listDistinctXp()).toEqual([{ xp: 120 }]);
});

test.each([
  ['-1', 'Enter 0 or more.'],
  ['1001', 'Enter 1000 or less.'],
  ['2,5', 'Enter a whole number.'],
  ['', 'This is required.'],
])('the value %j changes no rule', async (skills, expectedMessage) => {
  const admin = await signInStaff(server, 'admin');
  const { html } = await admin.post('/staff/xp-rules', { ...defaultRules, motivation: 60, skills });
  expect(html).toContain(expectedMessage);
  expect(await loadXpRules(server.db)).toEqual(defaultRules);
});
