import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { generateCandidates } from '../dev/demo/generate-candidates';
import { seedDemoData } from '../dev/demo/seed-demo-data';
import { createDevelopmentServices } from '../dev/development-services';
import { createNamedDatabase, dropNamedDatabase, getDatabaseUrl } from '../dev/postgres-server';
import packageJson from '../package.json';
import { migrateDatabase } from '../src/db/migrate';
import type { Services } from '../src/lib/services';

const CANDIDATE_COUNT = 30;
const FIXTURE_PATH = path.join(
  import.meta.dirname,
  `../test/releases/${packageJson.version}.sql.gz`,
);

async function fillDatabase(services: Services): Promise<void> {
  await migrateDatabase(services.db, services.config.databaseUrl);
  const candidates = generateCandidates(services.clock.now(), CANDIDATE_COUNT);
  await seedDemoData(services, { candidates, reportProgress: () => {} });
  // Keeps the dump small. Migrating loads the catalogue again.
  await sql`
    delete from cities
    where id not in (select city_id from candidate_locations union select city_id from offers)`.execute(
    services.db,
  );
}

/** Returns plain SQL without psql's backslash commands, so that tests need no client program. */
function dumpDatabase(databaseUrl: string): string {
  const options = ['--no-owner', '--no-privileges', '--rows-per-insert=100'];
  const dump = execFileSync('pg_dump', [...options, databaseUrl], { encoding: 'utf8' });
  return dump.replace(/^\\(un)?restrict .*$/gm, '');
}

if (existsSync(FIXTURE_PATH)) {
  console.error(`${FIXTURE_PATH} exists. Raise the version, or delete the file first.`);
  process.exit(1);
}

const databaseName = `onhand_fixture_${randomBytes(4).toString('hex')}`;
const photoDirectory = await mkdtemp(path.join(tmpdir(), 'onhand-photos-'));
const config = {
  databaseUrl: getDatabaseUrl(databaseName),
  publicUrl: 'https://onhand.test',
  sessionSecret: randomBytes(32).toString('base64'),
  trustedProxies: [],
};
await createNamedDatabase(databaseName);
const services = await createDevelopmentServices(config, photoDirectory);
try {
  await fillDatabase(services);
  await writeFile(FIXTURE_PATH, gzipSync(dumpDatabase(config.databaseUrl)));
} finally {
  await services.db.destroy();
  await dropNamedDatabase(databaseName);
  await rm(photoDirectory, { recursive: true });
}
