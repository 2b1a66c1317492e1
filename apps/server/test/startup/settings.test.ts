import { randomBytes } from 'node:crypto';
import { tmpdir } from 'node:os';
import { afterEach, expect, test, vi } from 'vitest';
import { getDatabaseUrl } from '../../dev/postgres-server';
import { readSettings, settingsSchema } from '../../src/lib/config';
import { runEntryPoint } from './run-entry-point';

const REQUIRED_SETTINGS = {
  DATABASE_URL: getDatabaseUrl('onhand_test_never_created'),
  PUBLIC_URL: 'https://onhand.test',
  SESSION_SECRET: randomBytes(32).toString('base64'),
  SMTP_URL: 'smtp://mail.onhand.test',
  MAIL_FROM: 'no-reply@onhand.test',
  PHOTO_DIR: tmpdir(),
};

function readSettingsWith(overrides: Record<string, string>) {
  // A blank value counts as unset, and keeps `.env` from supplying one.
  const values = { ...REQUIRED_SETTINGS, ...overrides };
  for (const name of Object.keys(settingsSchema.shape)) vi.stubEnv(name, values[name] ?? '');
  return readSettings(settingsSchema);
}

afterEach(() => vi.unstubAllEnvs());

test('with only the required settings, the server stays on loopback and trusts no proxy', () => {
  expect(readSettingsWith({})).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, TRUST_PROXY: [] });
});

test.each([
  ['DATABASE_URL', 'mysql://onhand.test/onhand'],
  ['PUBLIC_URL', 'onhand.test'],
  ['PUBLIC_URL', 'http://onhand.test'],
  ['PUBLIC_URL', 'https://onhand.test/app'],
  ['SESSION_SECRET', 'too-short'],
  ['SESSION_SECRET', 'secret'.repeat(10)],
  ['SMTP_URL', 'mail.onhand.test:587'],
  ['MAIL_FROM', 'OnHand'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettingsWith({ [name]: value })).toThrow(new RegExp(`^${name} `));
});

test('the server exits, naming every missing setting', async () => {
  expect(await runEntryPoint('main', {})).toEqual({
    exitCode: 1,
    errorLines: Object.keys(REQUIRED_SETTINGS).map((name) => `${name} is not set.`),
  });
});

test.each([
  ['SESSION_SECRET', 'weak', 'change-me'],
  ['PHOTO_DIR', 'a file', 'package.json'],
  ['DATABASE_URL', 'a missing database', REQUIRED_SETTINGS.DATABASE_URL],
])('the server exits with one line when %s is %s', async (name, _problem, value) => {
  expect(await runEntryPoint('main', { ...REQUIRED_SETTINGS, [name]: value })).toEqual({
    exitCode: 1,
    errorLines: [expect.stringContaining(name)],
  });
});

test('S3_URL requires its keys instead of PHOTO_DIR', async () => {
  const settings = { ...REQUIRED_SETTINGS, PHOTO_DIR: '', S3_URL: 'https://s3.onhand.test/photos' };
  expect((await runEntryPoint('main', settings)).errorLines).toEqual([
    'S3_ACCESS_KEY_ID is not set.',
    'S3_SECRET_ACCESS_KEY is not set.',
  ]);
});
