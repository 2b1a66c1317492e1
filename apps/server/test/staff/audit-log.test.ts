import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@onhand/core/durations';
import { expect, test } from 'vitest';
import { loadXpRules } from '../../src/features/xp/rules';
import { createConversation } from '../support/chat';
import { runScheduledJob } from '../support/jobs';
import { askSupport, fileReport, requestVerification, signInStaff } from '../support/staff';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

function listEntries(staffEmail: string) {
  return server.db
    .selectFrom('audit_entries')
    .selectAll()
    .where('staff_email', '=', staffEmail)
    .orderBy('id')
    .execute();
}

test('each action is recorded under its author', async () => {
  const admin = await signInStaff(server, 'admin');
  const { recruiter, seeker, id } = await createConversation(server);
  const { threadUrl } = await askSupport(seeker);
  const userUrl = `/staff/users/${seeker.id}`;
  const submissions = {
    'support.replied': [`${threadUrl}/reply`, { client_id: randomUUID(), text: 'Hello' }],
    'support.closed': [`${threadUrl}/status`, { is_open: false, seen_seq: 2 }],
    'report.dismissed': [
      `${await fileReport(seeker, 'thread', id)}/resolve`,
      { outcome: 'dismissed' },
    ],
    'verification.approved': [
      `${await requestVerification(server, recruiter)}/decide`,
      { status: 'approved' },
    ],
    'xp.rules_changed': ['/staff/xp-rules', await loadXpRules(server.db)],
    'xp.reward_granted': [
      `${userUrl}/reward`,
      { reward_id: randomUUID(), points: 5, note: 'Workshop' },
    ],
    'user.suspended': [`${userUrl}/suspend`, { reason: 'Spam' }],
    'user.suspension_lifted': [`${userUrl}/lift-suspension`, {}],
  } as const;
  for (const [url, fields] of Object.values(submissions)) await admin.submitForm(url, fields);
  const actions = (await listEntries(admin.email)).map((entry) => entry.action);
  expect(actions).toEqual(['staff.enrolled', 'staff.signed_in', ...Object.keys(submissions)]);
});

test('an admin sees who read a reported thread', async () => {
  const { seeker, id } = await createConversation(server);
  const [admin, agent] = [await signInStaff(server, 'admin'), await signInStaff(server)];
  await agent.readPage(await fileReport(seeker, 'thread', id));
  const [newestEntry] = /<li>.*?<\/li>/.exec(await admin.readPage('/staff/audit'));
  expect(newestEntry).toMatch(new RegExp(`Reported conversation read.*${agent.email}`));
});

test.each([
  [364, 2],
  [365, 0],
])('after %i days, %i entries remain', async (dayCount, expectedCount) => {
  const { email } = await signInStaff(server);
  server.clock.advanceTime(dayCount * DAY_MS);
  await runScheduledJob(server, 'delete_expired_audit_entries');
  expect(await listEntries(email)).toHaveLength(expectedCount);
});
