import { exec, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import type { OwnCv } from '@onhand/core/contract/own-cv';
import { stackQuerySchema } from '@onhand/core/contract/stack';
import { PARIS, WAITER } from '@onhand/core/testing/catalog-ids';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { probeFreePort } from '../../apps/server/dev/local-servers';
import {
  createNamedDatabase,
  dropNamedDatabase,
  getDatabaseName,
  getDatabaseUrl,
} from '../../apps/server/dev/postgres-server';
import { getSearchArea } from '../../apps/server/src/features/stack/search';
import { readAreaVersion } from '../../apps/server/src/features/stack/versions';
import { findRecalculation } from '../../apps/server/src/features/xp/recalculate-all';
import {
  runDuringWrites,
  runWithLastCandidateLocked,
  terminateListenConnections,
} from '../../apps/server/test/support/database-faults';
import { signIn } from '../support/accounts';
import { createApiClient } from '../support/api-client';
import { runAdminCommand } from '../support/built-programs';
import { type Deployment, startDeployment, startUpstream } from './support/deployment';
import { openEventSocket } from './support/event-socket';
import { startIncompleteRequest } from './support/incomplete-request';
import { readPhoto, readThread, readVisibleState } from './support/read-state';
import { seedInactiveCandidates } from './support/seed-candidates';
import { BUILD_DIRECTORY, SETTINGS } from './support/settings';
import { startTraffic, type Traffic } from './support/traffic';
import { createUserPair, uploadPhoto, type UserPair } from './support/user-pair';

const PAIR_COUNT = 8;
const ABNORMAL_CLOSE_CODE = 1006;

let deployment: Deployment;
let pairs: UserPair[];
let firstPair: UserPair;
let traffic: Traffic;

beforeAll(async () => {
  deployment = await startDeployment();
  await seedInactiveCandidates(deployment);
  firstPair = await createUserPair(deployment);
  pairs = [firstPair];
  while (pairs.length < PAIR_COUNT) pairs.push(await createUserPair(deployment));
});
afterAll(() => deployment.stop());

function restartPostgres() {
  return promisify(exec)(SETTINGS.POSTGRES_RESTART_COMMAND);
}

/** Expects both processes, the traffic, the job queue and live events to work. */
async function expectFullService() {
  const pushCount = deployment.pushMessages.length;
  await traffic.waitForProgress();
  await expect.poll(() => deployment.pushMessages.length).toBeGreaterThan(pushCount);
  await Promise.all(
    deployment.upstreams.map(async ({ url }) => {
      await expect.poll(() => createApiClient(url).get('/health')).toEqual({ status: 'ok' });
      const socket = await openEventSocket(url, firstPair.seeker);
      await socket.waitForFrame('message.new');
    }),
  );
}

describe('under traffic', () => {
  beforeAll(() => {
    traffic = startTraffic(pairs);
  });
  afterAll(() => traffic.stop());

  test('two processes that started together both serve', expectFullService);

  test("each process's metrics show its share of the traffic", async () => {
    for (const { metricsUrl } of deployment.upstreams) {
      const readMetrics = async () => (await fetch(metricsUrl)).text();
      await expect.poll(readMetrics).toContain('route="/me/cv/motivation",status="200"');
    }
  });

  test('one process serves alone after the other is killed', async () => {
    const [upstream] = deployment.upstreams;
    await runDuringWrites(deployment.db, () => upstream.kill('SIGKILL'));
    await traffic.waitForProgress();
    await upstream.start();
    await expectFullService();
  });

  test('service returns after PostgreSQL restarts', async () => {
    await runDuringWrites(deployment.db, restartPostgres);
    await expectFullService();
  });

  test('an open socket resynchronises after LISTEN is cut', async () => {
    const socket = await openEventSocket(deployment.url, firstPair.seeker);
    await terminateListenConnections(deployment.db);
    await socket.waitForFrame('resync');
    await socket.waitForFrame('message.new');
    await expectFullService();
  });

  test.each(['fail', 'hang'] as const)(
    'only sign-in and photos answer 503 while SMTP, push and the photo store %s',
    async (mode) => {
      const proxies = Object.values(deployment.proxies);
      for (const proxy of proxies) proxy.setMode(mode);
      await Promise.all([
        expect(signIn(deployment, 'seeker')).rejects.toMatchObject({ status: 503 }),
        expect(uploadPhoto(firstPair.seeker)).rejects.toMatchObject({ status: 503 }),
        expect(readPhoto(deployment.url, firstPair)).resolves.toMatchObject({ status: 503 }),
      ]);
      await traffic.waitForProgress();

      for (const proxy of proxies) proxy.setMode('forward');
      await uploadPhoto(await signIn(deployment, 'seeker'));
      await expectFullService();
    },
  );

  test('the servers finish a retune that is killed half-way', async () => {
    const { db, settings } = deployment;
    const retunedEvents = db.selectFrom('xp_events').selectAll().where('points', '=', 35).limit(1);
    await runWithLastCandidateLocked(db, async () => {
      const retune = spawn(process.execPath, ['admin.js', 'retune', 'activities=35'], {
        cwd: BUILD_DIRECTORY,
        env: settings,
      });
      const exit = once(retune, 'exit');
      await expect.poll(() => retunedEvents.executeTakeFirst()).toBeDefined();
      retune.kill('SIGKILL');
      await exit;
      expect(await findRecalculation(db)).toMatchObject({ finished_at: null });
    });
    await expect.poll(async () => (await findRecalculation(db))?.finished_at).toBeInstanceOf(Date);
  });

  test('a rolling restart completes active requests and closes sockets cleanly', async () => {
    for (const upstream of deployment.upstreams) {
      const socket = await openEventSocket(upstream.url, firstPair.seeker);
      const request = await startIncompleteRequest(upstream.url);
      const exitCode = upstream.kill('SIGTERM');
      expect(await socket.closeCode).not.toBe(ABNORMAL_CLOSE_CODE);
      expect(await request.complete()).toBe(204);
      expect(await exitCode).toBe(0);
      await upstream.start();
    }
    await expectFullService();
  });
});

describe('afterwards', () => {
  test('each confirmed save was applied once', async () => {
    for (const { seeker, confirmed } of pairs) {
      expect(await seeker.get<OwnCv>('/me/cv')).toMatchObject({
        motivation: confirmed.motivations.at(-1),
        revisions: { motivation: confirmed.motivations.length },
      });
    }
  });

  test('each confirmed message is in its thread once, in order', async () => {
    for (const pair of pairs) {
      const messages = await readThread(deployment.url, pair);
      const texts = messages.filter(({ kind }) => kind === 'text').map(({ text }) => text);
      expect(texts).toEqual(pair.confirmed.messageTexts);
    }
  });

  test('each confirmed acceptance holds one booking', async () => {
    for (const { seeker, confirmed } of pairs) {
      const bookings = await deployment.db
        .selectFrom('bookings')
        .leftJoin('offer_invitations', 'offer_invitations.booking_id', 'bookings.id')
        .select(['offer_id', 'status'])
        .where('bookings.candidate_id', '=', seeker.id)
        .orderBy('bookings.starts_at')
        .execute();
      expect(bookings).toEqual(
        confirmed.acceptedOfferIds.map((offer_id) => ({ offer_id, status: 'accepted' })),
      );
    }
  });

  test('each confirmed photo is served', async () => {
    for (const pair of pairs) {
      const expected = { url: pair.confirmed.photoUrl, status: 200 };
      expect(await readPhoto(deployment.url, pair)).toMatchObject(expected);
    }
  });

  test('XP and stack entries equal a fresh recalculation', async () => {
    const output = await runAdminCommand(deployment.settings, ['derived-tables'], BUILD_DIRECTORY);
    expect(output).toBe('The derived tables are correct.\n');
  });

  test('a backup restored into an empty database gives the same stacks, threads and photos', async () => {
    const { settings } = deployment;
    const restoredName = `${getDatabaseName(settings.DATABASE_URL)}_restored`;
    const restoredUrl = getDatabaseUrl(restoredName);
    const dumpPath = path.join(tmpdir(), `${restoredName}.dump`);
    await createNamedDatabase(restoredName);
    onTestFinished(() => dropNamedDatabase(restoredName));
    onTestFinished(() => rm(dumpPath, { force: true }));

    const runProgram = promisify(execFile);
    await runProgram('pg_dump', ['--format=custom', '--file', dumpPath, settings.DATABASE_URL]);
    await runProgram('pg_restore', [
      '--no-owner',
      '--exit-on-error',
      '--dbname',
      restoredUrl,
      dumpPath,
    ]);
    const port = String(await probeFreePort());
    const restored = await startUpstream({ ...settings, DATABASE_URL: restoredUrl }, port);
    onTestFinished(async () => void (await restored.kill()));

    expect(await readVisibleState(restored.url, pairs)).toEqual(
      await readVisibleState(deployment.url, pairs),
    );
  });

  test('a stack has a new version after PostgreSQL restarts', async () => {
    const area = getSearchArea(stackQuerySchema.parse({ activity_id: WAITER, city_id: PARIS }));
    const initialVersion = await readAreaVersion(deployment.db, area);
    await restartPostgres();
    await expect.poll(() => readAreaVersion(deployment.db, area)).not.toBe(initialVersion);
  });
});
