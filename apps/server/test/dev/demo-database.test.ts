import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { afterEach, expect, inject, test } from 'vitest';
import { dropDemoDatabase, prepareDemoDatabase } from '../../dev/demo-database';
import { createNamedDatabase, dropNamedDatabase, runOnDatabase } from '../../dev/postgres-server';

const databaseName = `onhand_test_demo_${randomBytes(4).toString('hex')}`;
const USER = {
  email: 'ines@example.com',
  role: 'recruiter',
  locale: 'fr',
  created_at: new Date(),
} as const;

const insertUser = () =>
  runOnDatabase(databaseName, (db) => db.insertInto('users').values(USER).execute());
const listUsers = () =>
  runOnDatabase(databaseName, (db) => db.selectFrom('users').select('email').execute());

afterEach(() => dropNamedDatabase(databaseName));

test('a missing database is created and migrated', async () => {
  await prepareDemoDatabase(databaseName);
  expect(await listUsers()).toEqual([]);
});

test('an account created in a demo database survives the next start', async () => {
  await prepareDemoDatabase(databaseName);
  await insertUser();
  await prepareDemoDatabase(databaseName);
  expect(await listUsers()).toEqual([{ email: USER.email }]);
});

test.each([
  ['prepared', prepareDemoDatabase],
  ['dropped', dropDemoDatabase],
])('a database with real users cannot be %s', async (_action, runAction) => {
  await createNamedDatabase(databaseName, inject('templateDatabaseName'));
  await insertUser();
  await expect(runAction(databaseName)).rejects.toThrow('did not seed');
  expect(await listUsers()).toEqual([{ email: USER.email }]);
});

test("another application's database is refused", async () => {
  await createNamedDatabase(databaseName);
  await runOnDatabase(databaseName, (db) => sql`create table invoices (id integer)`.execute(db));
  await expect(prepareDemoDatabase(databaseName)).rejects.toThrow('did not seed');
});
