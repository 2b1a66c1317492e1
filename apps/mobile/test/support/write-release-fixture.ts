// `npm run generate:release-fixture` runs this file as a test, because the app needs jest-expo.
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { SECOND_MS } from '@onhand/core/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import packageJson from '../../package.json';
import { sendMessagesAs, THREAD_PATH } from './chat';
import { api } from './in-memory-api';
import { setOwnCvHandlers } from './own-cv';
import { advanceTime, fillField, pressControl, renderApp } from './render-app';
import { secureItems } from './secure-store';
import { recruiter, seeker } from './users';

const FIXTURE_PATH = path.join(__dirname, `../releases/${packageJson.version}.generated.json`);

/** Leaves the failed message, the draft and the CV edit that release-storage.suite.tsx expects. */
async function createUnsyncedData() {
  setOwnCvHandlers();
  await sendMessagesAs(recruiter, 'Are you free?');
  await renderApp({ url: '/my-cv', user: seeker });
  await act(async () => router.push(THREAD_PATH));
  await screen.findByLabelText('Message history');

  api.connection = 'unreachable';
  await fillField('Your message', 'From six');
  await pressControl('Send');
  await screen.findByRole('button', { name: 'Retry' });
  await fillField('Your message', 'Until mid');
  await pressControl('Back');

  await pressControl(/^Motivation/);
  await fillField('Your motivation', 'Written offline');
  await pressControl('Save');
  // Writes of the query cache are throttled.
  await advanceTime(2 * SECOND_MS);
}

test(`writes ${FIXTURE_PATH}`, async () => {
  if (existsSync(FIXTURE_PATH)) {
    throw new Error(`${FIXTURE_PATH} exists. Raise the version, or delete the file first.`);
  }
  await createUnsyncedData();
  const store = {
    savedAt: new Date(),
    secureStore: Object.fromEntries(secureItems),
    asyncStorage: Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  };
  writeFileSync(FIXTURE_PATH, `${JSON.stringify(store, null, 2)}\n`);
});
