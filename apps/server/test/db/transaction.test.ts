import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { runTransaction } from '../../src/db/transaction';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = await setUpTestServer();

test('deadlocked transactions both commit, and run their callbacks once', async () => {
  const lockedKeys = new Set<number>();
  const committedKeys: number[] = [];
  function lockInOrder(firstKey: number, secondKey: number) {
    return runTransaction(server.services, async ({ db, runAfterCommit }) => {
      runAfterCommit(async () => void committedKeys.push(firstKey));
      await sql`select pg_advisory_xact_lock(${firstKey})`.execute(db);
      lockedKeys.add(firstKey);
      await waitUntil(() => expect(lockedKeys).toContain(secondKey));
      await sql`select pg_advisory_xact_lock(${secondKey})`.execute(db);
    });
  }
  await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)]);
  expect(committedKeys.sort()).toEqual([1, 2]);
});
