import { createServer } from 'node:net';
import { afterAll, expect, test } from 'vitest';
import { listenOnPort, probeFreePort } from '../../dev/local-servers';
import { getDatabaseUrl } from '../../dev/postgres-server';
import { runEntryPoint } from '../startup/run-entry-point';

const otherProgram = createServer((socket) => socket.destroy());
const takenPort = await listenOnPort(otherProgram);
afterAll(() => void otherProgram.close());

const unknownUserUrl = new URL(getDatabaseUrl('onhand_test_never_created'));
unknownUserUrl.username = 'onhand_test_unknown_user';

test.each([
  ['a taken port', { PORT: `${takenPort}` }, `Port ${takenPort} is not free`],
  [
    'an unreachable PostgreSQL',
    { DATABASE_URL: `postgres://127.0.0.1:${takenPort}/onhand` },
    'PostgreSQL is unreachable',
  ],
  ['a refused login', { DATABASE_URL: unknownUserUrl.href }, 'PostgreSQL refused the login'],
])('npm run dev reports %s in one line', async (_problem, settings, expectedText) => {
  const PORT = `${await probeFreePort()}`;
  expect(await runEntryPoint('apps/server/dev/main', { PORT, ...settings })).toEqual({
    exitCode: 1,
    errorLines: [expect.stringContaining(expectedText)],
  });
});
