import { CV_SECTIONS, pickSection } from '@onhand/core/cv/content';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { TYPICAL_CV } from '../cv-export/sample-cvs';
import { createVisibleSeeker, signIn } from '../support/accounts';
import { setUpTestServer } from '../support/test-server';

const SECTIONS = Object.fromEntries(
  CV_SECTIONS.map((section) => [section, pickSection(TYPICAL_CV, section)]),
);
const COMPARED_TABLES = ['users', 'candidates', 'xp_events', 'stack_entries', 'stack_arrivals'];
const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const server = await setUpTestServer();

async function readRowsWithoutIds() {
  const lines = [];
  for (const table of COMPARED_TABLES) {
    const { rows } = await sql`select * from ${sql.table(table)}`.execute(server.db);
    lines.push(...rows.map((row) => `${table} ${JSON.stringify(row).replace(UUID, 'id')}`));
  }
  return lines.sort();
}

// Most tests rely on it, because their seekers do not go through the endpoints.
test('createVisibleSeeker stores the same seeker as a sign-up and its section saves', async () => {
  const seeker = await signIn(server, 'seeker');
  for (const section of CV_SECTIONS) await seeker.put(`/me/cv/${section}`, SECTIONS[section]);
  const expectedRows = await readRowsWithoutIds();

  await server.resetState();
  await createVisibleSeeker(server, SECTIONS);
  expect(await readRowsWithoutIds()).toEqual(expectedRows);
});
