import { ROLES } from '@onhand/core/contract/endpoint';
import { DAY_MS } from '@onhand/core/durations';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { ALL_JOBS } from '../../src/all-features';
import { hashEmail } from '../../src/lib/keyed-hash';
import { changeEmail, signIn } from '../support/accounts';
import { runScheduledJob } from '../support/jobs';
import { listPhotoFiles } from '../support/photos';
import { setUpTestServer } from '../support/test-server';
import { fillAccounts } from './fill-accounts';

const server = await setUpTestServer();

const LONGEST_RETENTION_DAYS = 3 * 365;
const MODERATION_TABLES = ['audit_entries', 'reports'];
const THREAD_TABLES = ['conversation_members', 'conversations', 'messages'];
/** A recruiter's offers are the cards of the closed thread. */
const CLOSED_THREAD_TABLES = {
  seeker: THREAD_TABLES,
  recruiter: [...THREAD_TABLES, 'offer_invitations', 'offers'],
};
/** `suspensions` has tests of its own below. The others hold nothing about a user. */
const UNFILLED_TABLES = [
  'daily_metrics',
  'empty_searches',
  'job_runner_heartbeats',
  'suspensions',
  'xp_recalculation',
];

/** Reads every row of every schema as lower-case text, the job queue's included. */
async function readAllTables() {
  const { rows: tables } = await sql<{ schema: string; name: string }>`
    select schemaname as schema, tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`.execute(server.db);
  return Promise.all(
    tables.map(async ({ schema, name }) => {
      const { rows } = await sql<{ text: string }>`
        select lower(source::text) as text from ${sql.id(schema, name)} as source`.execute(
        server.db,
      );
      return { schema, name, rows: rows.map(({ text }) => text) };
    }),
  );
}

type Tables = Awaited<ReturnType<typeof readAllTables>>;

function searchTables(tables: Tables, terms: string[]) {
  const isMatch = (row: string) => terms.some((term) => row.includes(term.toLowerCase()));
  return tables
    .map(({ name, rows }) => ({ name, rows: rows.filter(isMatch) }))
    .filter(({ rows }) => rows.length > 0);
}

function listMatchingTables(tables: Tables, terms: string[]) {
  return searchTables(tables, terms)
    .map(({ name }) => name)
    .sort();
}

async function runScheduledJobsAfter(dayCount: number) {
  server.clock.advanceTime(dayCount * DAY_MS);
  for (const { name } of ALL_JOBS.filter((job) => job.schedule)) {
    await runScheduledJob(server, name);
  }
}

test('the accounts under test fill every table, so that a new table cannot escape', async () => {
  await fillAccounts(server);
  const emptyTables = (await readAllTables()).filter(
    ({ schema, rows }) => schema === 'public' && rows.length === 0,
  );
  expect(emptyTables.map(({ name }) => name).sort()).toEqual(UNFILLED_TABLES);
});

test('deleting a seeker empties the photo store at once', async () => {
  const { seeker } = await fillAccounts(server);
  expect(await listPhotoFiles(server)).not.toEqual([]);
  await seeker.delete('/me');
  expect(await listPhotoFiles(server)).toEqual([]);
});

test('a mail job that used up its attempts keeps no address after a week', async () => {
  const seeker = await signIn(server, 'seeker');
  await changeEmail(server, seeker);
  await sql`select from graphile_worker.permanently_fail_jobs(
    array(select id from graphile_worker.jobs))`.execute(server.db);
  expect(listMatchingTables(await readAllTables(), [seeker.email])).toEqual(['_private_jobs']);
  await runScheduledJobsAfter(7);
  expect(listMatchingTables(await readAllTables(), [seeker.email])).toEqual([]);
});

describe.each(ROLES)('a deleted %s', (role) => {
  /** Records the state now and `dayCount` days later. */
  async function recordOutcome(dayCount: number) {
    const log = server.logLines.join('');
    const tables = await readAllTables();
    await runScheduledJobsAfter(dayCount);
    return { log, tables, laterTables: await readAllTables() };
  }

  async function deleteOwnAccount() {
    await server.resetState();
    const { conversationId, [role]: account } = await fillAccounts(server);
    expect((await account.delete('/me')).status).toBe(204);
    return { ...account, conversationId, ...(await recordOutcome(30)) };
  }

  async function deleteSuspendedAccount() {
    await server.resetState();
    const { admin, [role]: account } = await fillAccounts(server);
    await admin.submitForm(`/staff/users/${account.id}/suspend`, { reason: account.email });
    await admin.submitForm(`/staff/users/${account.id}/delete`);
    const emailHash = hashEmail(server.services.config, account.email);
    return { ...account, emailHash, ...(await recordOutcome(LONGEST_RETENTION_DAYS)) };
  }

  let ownDeletion: Awaited<ReturnType<typeof deleteOwnAccount>>;
  let staffDeletion: Awaited<ReturnType<typeof deleteSuspendedAccount>>;

  // Filling the accounts is slow, so each deletion runs once and the tests read its outcome.
  beforeAll(async () => {
    ownDeletion = await deleteOwnAccount();
    staffDeletion = await deleteSuspendedAccount();
  });

  test.each([
    ['by themselves', () => ownDeletion],
    ['by staff, while suspended', () => staffDeletion],
  ])('%s remains only in the closed thread, reports and the audit log', (_name, getDeletion) => {
    const { tables, searchTerms } = getDeletion();
    expect(listMatchingTables(tables, searchTerms)).toEqual(
      [...MODERATION_TABLES, ...CLOSED_THREAD_TABLES[role]].sort(),
    );
  });

  test('leaves no support chat and no empty conversation', () => {
    const { tables, id, conversationId } = ownDeletion;
    expect(searchTables(tables, [id])).toContainEqual({
      name: 'conversations',
      rows: [expect.stringContaining(conversationId)],
    });
  });

  test('remains only in reports and the audit log after 30 days', () => {
    const { laterTables, searchTerms } = ownDeletion;
    expect(listMatchingTables(laterTables, searchTerms)).toEqual(MODERATION_TABLES);
  });

  test('leaves the hash of their email only in blocks, links, reports and a suspension', () => {
    const { tables, emailHash } = staffDeletion;
    expect(listMatchingTables(tables, [emailHash])).toEqual([
      'blocks',
      'linked_emails',
      'reports',
      'suspensions',
    ]);
  });

  test('leaves nothing after the longest retention period', () => {
    const { laterTables, searchTerms, emailHash } = staffDeletion;
    expect(listMatchingTables(laterTables, [...searchTerms, emailHash])).toEqual([]);
  });

  test('was never named in the log', () => {
    const { log, searchTerms } = ownDeletion;
    expect(searchTerms.filter((term) => log.includes(term))).toEqual([]);
  });
});
