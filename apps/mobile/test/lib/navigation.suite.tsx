import { screen } from '@testing-library/react-native';

import { RequireUser } from '@/lib/navigation/require-user';

import { pressControl, renderApp } from '../support/render-app';
import { completeSignIn } from '../support/sign-in';
import { recruiter, seeker } from '../support/users';

describe('Welcome', () => {
  test('"I\'m hiring" opens the stack without sign-in', async () => {
    const app = await renderApp();
    await pressControl("I'm hiring");
    expect(app.getPathname()).toBe('/search');
  });

  test('"I\'m looking for work" opens sign-in', async () => {
    const app = await renderApp();
    await pressControl("I'm looking for work");
    expect(app.getPathname()).toBe('/sign-in');
  });

  test.each([
    { user: seeker, expectedPath: '/home' },
    { user: recruiter, expectedPath: '/search' },
  ])('redirects a signed-in $user.role to $expectedPath', async ({ user, expectedPath }) => {
    const app = await renderApp({ user });
    expect(app.getPathname()).toBe(expectedPath);
  });
});

describe('tab bar', () => {
  test.each([
    { user: undefined, expectedTabs: ['Stack', 'Settings'] },
    { user: recruiter, expectedTabs: ['Stack', 'Saved', 'Shifts', 'Messages', 'Settings'] },
    { user: seeker, expectedTabs: ['Home', 'My CV', 'Shifts', 'Messages', 'Settings'] },
  ])('shows $expectedTabs', async ({ user, expectedTabs }) => {
    await renderApp({ url: '/settings', user });
    const labels = screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
    expect(labels).toEqual(expectedTabs);
  });

  test("keeps a tab's parameters while another tab is open", async () => {
    const app = await renderApp({ url: '/search?activity_id=1' });
    await pressControl('Settings', 'tab');
    await pressControl('Stack', 'tab');
    expect(app.getPathnameWithParams()).toBe('/search?activity_id=1');
  });
});

describe('RequireUser', () => {
  test('returns a visitor to the same address after sign-in', async () => {
    const app = await renderApp({
      url: '/guarded/42?tab=notes',
      extraRoutes: { 'guarded/[id]': () => <RequireUser>{null}</RequireUser> },
    });
    await completeSignIn(seeker);
    expect(app.getPathnameWithParams()).toBe('/guarded/42?tab=notes');
  });

  test('returns a visitor to a guarded tab after sign-in', async () => {
    const app = await renderApp({ url: '/my-cv' });
    await completeSignIn(seeker);
    expect(app.getPathnameWithParams()).toBe('/my-cv');
  });

  test('redirects the other role to its landing screen', async () => {
    const app = await renderApp({ url: '/my-cv', user: recruiter });
    expect(app.getPathname()).toBe('/search');
  });
});

test('an unknown address leads back to Welcome', async () => {
  const app = await renderApp({ url: '/unknown' });
  await pressControl('Back to the start');
  expect(app.getPathname()).toBe('/');
});

test('a render error shows the error boundary', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const BrokenRoute = () => {
    throw new Error('Render failed');
  };
  await renderApp({ url: '/broken', extraRoutes: { broken: BrokenRoute } });
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
