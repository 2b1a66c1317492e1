import { accountEndpoints } from '@onhand/core/contract/account';
import { SECOND_MS } from '@onhand/core/durations';
import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { NetworkError } from '@/lib/api/errors';

import { dumpStorage } from '../support/device';
import { api } from '../support/in-memory-api';
import { advanceTime, fillField, pressControl, renderApp } from '../support/render-app';
import { secureItems } from '../support/secure-store';
import { seeker } from '../support/users';

async function downloadData() {
  await pressControl(/Download my data/);
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

async function deleteAccount() {
  await pressControl('Delete account');
  await pressControl('Delete for good');
  await advanceTime(2 * SECOND_MS);
}

beforeEach(async () => {
  api.setHandler(accountEndpoints.exportAccount, ({ user }) => ({ account: user }));
  api.setHandler(accountEndpoints.deleteAccount, () => api.revokeSessions());
  await renderApp({ url: '/settings', user: seeker });
});

test('"Download my data" shares the export as a JSON file', async () => {
  const file = await downloadData();
  expect(JSON.parse(await file.text())).toEqual({ account: seeker });
});

describe('deletion', () => {
  test('does nothing when cancelled', async () => {
    await pressControl('Delete account');
    await pressControl('Cancel');
    expect(api.getRequests(accountEndpoints.deleteAccount)).toEqual([]);
  });

  test('erases everything that the device kept', async () => {
    const file = await downloadData();
    await pressControl(/Support Chat/);
    await fillField('Your message', 'A private draft');
    await pressControl('Back');
    await deleteAccount();
    expect(await dumpStorage()).not.toContain(seeker.id);
    expect(secureItems.size).toBe(0);
    expect(file.exists).toBe(false);
  });

  test('erases the device when only the response was lost', async () => {
    api.setHandler(accountEndpoints.deleteAccount, () => {
      api.revokeSessions();
      throw new NetworkError();
    });
    await deleteAccount();
    expect(await dumpStorage()).not.toContain(seeker.id);
  });

  test('keeps the session when the server is unreachable', async () => {
    api.connection = 'unreachable';
    await deleteAccount();
    expect(screen.getByText(/We can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByText(seeker.email)).toBeOnTheScreen();
  });
});
