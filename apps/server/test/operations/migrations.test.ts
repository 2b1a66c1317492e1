import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { expect, inject, onTestFinished, test } from 'vitest';
import { DEMO_EMAILS } from '../../dev/demo/demo-accounts';
import {
  createNamedDatabase,
  dropNamedDatabase,
  getDatabaseUrl,
  runOnDatabase,
} from '../../dev/postgres-server';
import { buildApp } from '../../src/app';
import { checkDerivedTables } from '../../src/cli/derived-tables';
import { createDatabase } from '../../src/db/database';
import { checkSchemaIsCurrent, migrateDatabase } from '../../src/db/migrate';
import { signIn } from '../support/accounts';
import { listStackIds } from '../support/stack';
import { setUpTestServer } from '../support/test-server';

const RELEASES_URL = new URL('../releases/', import.meta.url);

const server = await setUpTestServer();

async function createTestDatabase(templateName?: string) {
  const name = `onhand_test_${randomBytes(4).toString('hex')}`;
  await createNamedDatabase(name, templateName);
  onTestFinished(() => dropNamedDatabase(name));
  return name;
}

function migrateNamedDatabase(name: string) {
  return runOnDatabase(name, (db) => migrateDatabase(db, getDatabaseUrl(name)));
}

test('three deployments can migrate an empty database at the same time', async () => {
  const name = await createTestDatabase();
  await Promise.all([name, name, name].map(migrateNamedDatabase));
  await expect(runOnDatabase(name, checkSchemaIsCurrent)).resolves.toBeUndefined();
});

test("a later release's migration is refused by name", async () => {
  const name = await createTestDatabase(inject('templateDatabaseName'));
  await runOnDatabase(name, (db) =>
    sql`insert into kysely_migration values ('999-later', now())`.execute(db),
  );
  await expect(migrateNamedDatabase(name)).rejects.toThrow('does not know (999-later)');
});

test('a command on an unmigrated database names the command to run first', async () => {
  const name = await createTestDatabase();
  await expect(runOnDatabase(name, checkSchemaIsCurrent)).rejects.toThrow('admin -- migrate');
});

test.each(readdirSync(RELEASES_URL))(
  'the release dump %s migrates and serves its data',
  async (fileName) => {
    const name = await createTestDatabase();
    const dump = gunzipSync(readFileSync(new URL(fileName, RELEASES_URL))).toString();
    await runOnDatabase(name, (db) => sql.raw(dump).execute(db));
    await migrateNamedDatabase(name);

    const db = createDatabase(getDatabaseUrl(name), server.services.logger);
    const app = await buildApp({ ...server.services, db });
    onTestFinished(() => app.close().then(() => db.destroy()));
    const seeker = await signIn({ ...server, app }, 'seeker', DEMO_EMAILS.seeker);

    expect(await db.introspection.getTables()).toEqual(await server.db.introspection.getTables());
    expect((await seeker.get('/me/cv')).body).toMatchObject({ first_name: 'Théo', xp: 230 });
    expect((await seeker.get('/conversations')).body.items).not.toHaveLength(0);
    expect(await listStackIds({ ...server, anonymous: seeker })).toContain(seeker.id);
    expect(await checkDerivedTables(db, { now: new Date(), shouldRebuild: false })).toEqual({
      candidateIds: [],
      countRowCount: 0,
    });
  },
);
