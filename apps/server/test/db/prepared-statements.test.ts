import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createDatabase } from '../../src/db/database';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer({ hasOwnDatabase: true });

test('a repeated statement is prepared once', () =>
  server.db.connection().execute(async (db) => {
    for (const value of ['a', 'b']) await sql`select upper(${value})`.execute(db);
    const { rows } = await sql`
      select generic_plans + custom_plans as execution_count
      from pg_prepared_statements where statement = 'select upper($1)'`.execute(db);
    expect(rows).toEqual([{ execution_count: 2 }]);
  }));

test('a statement whose columns a migration has changed is prepared again', () =>
  server.db.connection().execute(async (db) => {
    const query = sql`select * from samples where id = ${1}`;
    await sql`create temporary table samples as select 1 as id`.execute(db);
    await query.execute(db);
    await sql`alter table samples add label text`.execute(db);

    await expect(query.execute(db)).rejects.toMatchObject({ code: '0A000' });
    expect((await query.execute(db)).rows).toEqual([{ id: 1, label: null }]);
  }));

test('a plan made for an empty table is replaced within seconds', async () => {
  const db = createDatabase(server.services.config.databaseUrl, server.services.logger, { max: 1 });
  onTestFinished(() => db.destroy());
  await sql`
    create temporary table samples (id integer primary key);
    analyze samples;
    prepare find_sample as select * from samples where id = 1;
    execute find_sample;
    insert into samples select generate_series(1, 5000)`.execute(db);

  const laterTime = performance.now() + 5000;
  const clock = vi.spyOn(performance, 'now').mockReturnValue(laterTime);
  onTestFinished(() => clock.mockRestore());
  const { rows } = await sql`explain execute find_sample`.execute(db);
  expect(JSON.stringify(rows)).not.toContain('Seq Scan');
});

test('a statement is still prepared after 500 others, on a new connection', async () => {
  const db = createDatabase(server.services.config.databaseUrl, server.services.logger, { max: 1 });
  onTestFinished(() => db.destroy());
  for (let index = 0; index <= 500; index++) await sql`select ${sql.lit(index)} + ${1}`.execute(db);

  await sql`select upper(${'a'})`.execute(db);
  const { rows } = await sql`select statement from pg_prepared_statements`.execute(db);
  expect(rows).toEqual([{ statement: 'select upper($1)' }]);
});
