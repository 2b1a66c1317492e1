import { getSupportConversationId } from '@onhand/core/contract/chat';
import { act, screen } from '@testing-library/react-native';

import { createCv, serveStack } from '../support/in-memory-stack';
import { advanceTime, renderApp } from '../support/render-app';
import { seeker } from '../support/users';

/** Launches the app for a visitor, then delivers `url` as the operating system does. */
async function openLink(url: string) {
  const linking = jest.requireMock<typeof import('expo-linking')>('expo-linking');
  const addEventListener = jest.spyOn(linking, 'addEventListener');
  const app = await renderApp();
  await act(async () => {
    for (const [, listener] of addEventListener.mock.calls) listener({ url });
  });
  await advanceTime();
  return app;
}

describe.each(['onhand://', 'https://jobs.example.com/'])(
  'a link that starts with %s',
  (prefix) => {
    test('opens a CV', async () => {
      const cv = createCv();
      serveStack([cv]);

      await openLink(`${prefix}cv/${cv.id}`);

      expect(await screen.findByRole('heading', { name: cv.first_name })).toBeOnTheScreen();
    });

    test('keeps a thread as the destination after sign-in', async () => {
      const threadPath = `thread/${getSupportConversationId(seeker.id)}`;

      const app = await openLink(prefix + threadPath);

      expect(app.getPathname()).toBe('/sign-in');
      expect(app.getSearchParams()).toMatchObject({ next: `/${threadPath}` });
    });
  },
);
