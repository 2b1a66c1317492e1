import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { listStoredTexts, sendMessagesAs, THREAD_PATH } from '../support/chat';
import { api } from '../support/in-memory-api';
import { setOwnCvHandlers } from '../support/own-cv';
import { pressControl, renderApp } from '../support/render-app';
import { secureItems } from '../support/secure-store';
import { recruiter, seeker } from '../support/users';

/** Each file holds what one release left on a seeker's phone, and never changes. */
const RELEASES_DIRECTORY = path.join(__dirname, '../releases');

describe.each(readdirSync(RELEASES_DIRECTORY))('the device store %s', (fileName) => {
  let server: ReturnType<typeof setOwnCvHandlers>;

  beforeEach(async () => {
    const store = JSON.parse(readFileSync(path.join(RELEASES_DIRECTORY, fileName), 'utf8'));
    jest.setSystemTime(new Date(store.savedAt));
    await AsyncStorage.multiSet(Object.entries(store.asyncStorage));
    const { token } = api.createSession(seeker);
    for (const key of Object.keys(store.secureStore)) secureItems.set(key, token);

    server = setOwnCvHandlers();
    await sendMessagesAs(recruiter, 'Are you free?');
    await renderApp({ url: THREAD_PATH });
    await screen.findByLabelText('Message history');
  });

  test('sends its unsynced CV edit', () => {
    expect(server.getCv().motivation).toBe('Written offline');
  });

  test('keeps its draft', () => {
    expect(screen.getByDisplayValue('Until mid')).toBeOnTheScreen();
  });

  test('can retry its unsent message', async () => {
    await pressControl('Retry');
    expect(await listStoredTexts()).toEqual(['Are you free?', 'From six']);
  });
});
