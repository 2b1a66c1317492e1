import { authEndpoints } from '@onhand/core/contract/auth';
import { MINUTE_MS } from '@onhand/core/durations';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ApiError } from '@/lib/api/errors';
import { getSignInHref } from '@/lib/navigation/sign-in-intent';

import { api } from '../support/in-memory-api';
import { fillField, pressControl, renderApp, terminateApp } from '../support/render-app';
import { completeSignIn, setSignInHandlers, submitEmail, VALID_CODE } from '../support/sign-in';
import { recruiter, seeker } from '../support/users';

async function openCodeStep() {
  const app = await renderApp({ url: '/sign-in' });
  await submitEmail(seeker.email);
  return app;
}

beforeEach(() => setSignInHandlers(seeker));

describe('email step', () => {
  test('shows an error at an invalid email', async () => {
    await renderApp({ url: '/sign-in' });
    await submitEmail('theo@');
    expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
  });

  test('offers a retry when the server is unreachable', async () => {
    await renderApp({ url: '/sign-in' });
    api.connection = 'unreachable';
    await submitEmail(' Theo@Example.com ');
    api.connection = 'online';
    await pressControl('Retry');
    expect(screen.getByText('We sent a code to theo@example.com.')).toBeOnTheScreen();
  });

  test('says when a rate limit ends', async () => {
    api.setHandler(authEndpoints.requestCode, () => {
      throw new ApiError('rate_limited', { retryAfterSeconds: 250 });
    });
    await openCodeStep();
    expect(screen.getByText('Too many attempts. Try again in 5 min.')).toBeOnTheScreen();
  });
});

describe('code step', () => {
  test('submits a pasted code that contains spaces', async () => {
    const app = await openCodeStep();
    await fillField('Six-digit code', ' 482 913 ');
    expect(app.getPathname()).toBe('/home');
  });

  test('shows "Code invalid or expired" for a refused code', async () => {
    await openCodeStep();
    await fillField('Six-digit code', '000000');
    expect(screen.getByText('Code invalid or expired')).toBeOnTheScreen();
  });

  test('submits a complete code after an incomplete one was rejected', async () => {
    const app = await openCodeStep();
    await fillField('Six-digit code', '48');
    await pressControl('Sign in');
    await fillField('Six-digit code', VALID_CODE);
    expect(app.getPathname()).toBe('/home');
  });

  test('requests a new code', async () => {
    await openCodeStep();
    await pressControl('Send a new code');
    expect(api.getRequests(authEndpoints.requestCode)).toHaveLength(2);
  });

  test('resumes after the app is terminated', async () => {
    await openCodeStep();
    await terminateApp();
    const app = await renderApp();
    await fillField('Six-digit code', VALID_CODE);
    expect(app.getPathname()).toBe('/home');
  });

  test('does not resume once the code has expired', async () => {
    await openCodeStep();
    await terminateApp();
    jest.setSystemTime(Date.now() + 11 * MINUTE_MS);
    const app = await renderApp();
    expect(app.getPathname()).toBe('/');
  });

  test('does not resume after the user goes back', async () => {
    const app = await openCodeStep();
    await pressControl('Back');
    expect(app.getPathname()).toBe('/');
  });
});

describe('role step', () => {
  async function openRoleStep() {
    const app = await renderApp();
    await pressControl("I'm looking for work");
    await completeSignIn(seeker, { isNewAccount: true });
    return app;
  }

  test('preselects the choice made on Welcome', async () => {
    await openRoleStep();
    expect(screen.getByRole('radio', { name: /I'm looking for work/ })).toBeChecked();
  });

  test('warns that the role is permanent', async () => {
    await openRoleStep();
    expect(screen.getByText(/This choice is permanent/)).toBeOnTheScreen();
  });

  test('creates the account with the chosen role', async () => {
    const app = await openRoleStep();
    await pressControl(/I'm hiring/, 'radio');
    await pressControl('Create my account');
    expect(app.getPathname()).toBe('/search');
  });
});

describe('destination', () => {
  test('a seeker cannot go back to Welcome or sign-in', async () => {
    await renderApp();
    await pressControl("I'm looking for work");
    await completeSignIn(seeker);
    expect(router.canDismiss()).toBe(false);
  });

  test('a recruiter returns to the previous screen', async () => {
    const app = await renderApp({ url: '/settings' });
    await pressControl(/Sign in/);
    await completeSignIn(recruiter);
    expect(app.getPathname()).toBe('/settings');
  });

  test('next keeps its encoded query', async () => {
    const app = await renderApp({ url: '/settings' });
    await act(async () => router.push(getSignInHref({ next: '/search?skill=B%26B&min_xp=40' })));
    await completeSignIn(recruiter);
    expect(app.getSearchParams()).toEqual({ skill: 'B&B', min_xp: '40' });
  });

  test('next is ignored when it is meant for the other role', async () => {
    const app = await renderApp({ url: '/sign-in?role=recruiter&next=/search' });
    await completeSignIn(seeker);
    expect(app.getPathname()).toBe('/home');
  });

  test.each(['https://other.test', '//other.test', '/\\other.test', 'tel:0612345678'])(
    'the external next %s is ignored',
    async (next) => {
      const app = await renderApp({ url: `/sign-in?next=${encodeURIComponent(next)}` });
      await completeSignIn(recruiter);
      expect(app.getPathname()).toBe('/search');
    },
  );
});
