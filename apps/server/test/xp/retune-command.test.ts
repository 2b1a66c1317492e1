import { expect, test } from 'vitest';
import { createVisibleSeeker } from '../support/accounts';
import { runAdminCommand } from '../support/admin-command';
import { STACK_URL } from '../support/stack';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

test('retune applies new points to existing CVs', async () => {
  await createVisibleSeeker(server);
  await runAdminCommand(server, 'retune', 'activities=100', 'locations=5');
  expect((await server.anonymous.get(STACK_URL)).body.items[0].xp).toBe(105);
});

test('retune names the valid keys when one is unknown', async () => {
  await expect(runAdminCommand(server, 'retune', 'photo=10')).rejects.toMatchObject({
    stderr: expect.stringContaining('identity, activities'),
  });
});

test('migrate keeps retuned rules', async () => {
  await server.db.updateTable('xp_rules').set({ points: 77 }).where('key', '=', 'skills').execute();
  await runAdminCommand(server, 'migrate');
  const { body } = await server.anonymous.get('/xp-rules');
  expect(body.items).toContainEqual({ key: 'skills', points: 77 });
});
