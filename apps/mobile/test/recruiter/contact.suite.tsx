import type { User } from '@onhand/core/contract/account';
import { callEndpoints } from '@onhand/core/contract/call';
import { chatEndpoints } from '@onhand/core/contract/chat';
import { recruiterEndpoints } from '@onhand/core/contract/recruiter';
import { SECOND_MS } from '@onhand/core/durations';
import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { ContactActions } from '@/features/contact/contact-actions';
import { ApiError } from '@/lib/api/errors';

import { sendMessagesAs, THREAD_PATH } from '../support/chat';
import { dumpStorage } from '../support/device';
import { api } from '../support/in-memory-api';
import { chat } from '../support/in-memory-chat';
import { createCv, serveStack, WAITER_LYON_URL } from '../support/in-memory-stack';
import {
  advanceTime,
  fillField,
  pressControl,
  renderApp,
  terminateApp,
} from '../support/render-app';
import { completeSignIn, setSignInHandlers, submitEmail, VALID_CODE } from '../support/sign-in';
import { recruiter, recruiterProfile, seeker } from '../support/users';

const PHONE = '+33639980000';
const FORMATTED_PHONE = '06 39 98 00 00';
const openUrl = jest.mocked(Linking.openURL);

function renderContactActions(options: { user?: User; url?: string } = {}) {
  const extraRoutes = { candidate: () => <ContactActions canCall candidateId={seeker.id} /> };
  return renderApp({ url: '/candidate', extraRoutes, ...options });
}

function removeProfile() {
  api.setHandler(recruiterEndpoints.getProfile, () => {
    throw new ApiError('not_found');
  });
}

beforeEach(() => {
  openUrl.mockReset().mockResolvedValue(true);
  api.setHandler(callEndpoints.revealPhone, () => ({
    phone: PHONE,
    formatted_phone: FORMATTED_PHONE,
  }));
  api.setHandler(recruiterEndpoints.getProfile, () => recruiterProfile);
  api.setHandler(recruiterEndpoints.saveProfile, ({ body }) => ({ ...body, is_verified: false }));
});

describe('resuming', () => {
  test('Message leads through sign-in and the profile to the thread', async () => {
    removeProfile();
    const app = await renderContactActions();
    await pressControl('Message');
    await completeSignIn(recruiter);
    await fillField('Company name', 'Le Comptoir Vert');
    await pressControl('Restaurant', 'radio');
    await fillField('Contact name', 'Camille');
    await pressControl('Save and continue');
    await waitFor(() => expect(app.getPathname()).toBe(THREAD_PATH));
    await pressControl('Back');
    expect(app.getPathname()).toBe('/candidate');
  });

  test('Call resumes when the app was terminated during sign-in', async () => {
    setSignInHandlers(recruiter);
    await renderContactActions();
    await pressControl('Call');
    await submitEmail(recruiter.email);
    await terminateApp();
    await renderContactActions({ url: '/' });
    await fillField('Six-digit code', VALID_CODE);
    await waitFor(() => expect(openUrl.mock.calls).toEqual([[`tel:${PHONE}`]]));
  });

  test.each([
    { screenName: 'sign-in', user: undefined },
    { screenName: 'the profile', user: recruiter },
  ])('going back from $screenName cancels the action', async ({ user }) => {
    removeProfile();
    const app = await renderContactActions({ user });
    await pressControl('Call');
    await pressControl('Back');
    await advanceTime(SECOND_MS);
    expect(app.getPathname()).toBe('/candidate');
    expect(await dumpStorage()).not.toContain('contact-intent');
  });

  test('the sign-in link alone reveals no number', async () => {
    await renderContactActions({ url: '/sign-in?next=%2Fcandidate&role=recruiter' });
    await completeSignIn(recruiter);
    await screen.findByRole('button', { name: 'Call' });
    await advanceTime(SECOND_MS);
    expect(api.getRequests(callEndpoints.revealPhone)).toEqual([]);
  });
});

describe('on a wide screen', () => {
  const phoneWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...phoneWindow, width: 1280 } }));
  afterAll(() => Dimensions.set({ window: phoneWindow }));

  test('Call resumes for the first card although another has overtaken it', async () => {
    const firstCv = createCv({ xp: 90, can_call: true });
    const secondCv = createCv({ xp: 40, can_call: true });
    serveStack([firstCv, secondCv]);
    await renderApp({ url: WAITER_LYON_URL });
    await pressControl('Call');
    secondCv.xp = 140;
    await completeSignIn(recruiter);
    await waitFor(() => expect(openUrl).toHaveBeenCalled());
    expect(api.getRequests(callEndpoints.revealPhone)).toMatchObject([
      { params: { id: firstCv.id } },
    ]);
  });
});

describe('Call', () => {
  test('opens the dialer from a thread', async () => {
    chat.conversationOverrides = { can_call: true };
    await sendMessagesAs(recruiter, 'Hello');
    await renderApp({ url: THREAD_PATH, user: recruiter });
    await pressControl('Call');
    expect(openUrl).toHaveBeenCalledWith(`tel:${PHONE}`);
  });

  test('shows the number on a device without a dialer', async () => {
    openUrl.mockRejectedValue(new Error('No app handles tel:'));
    await renderContactActions({ user: recruiter });
    await pressControl('Call');
    expect(await screen.findByText(FORMATTED_PHONE)).toBeOnTheScreen();
  });

  test('never stores the number', async () => {
    await renderContactActions({ user: recruiter });
    await pressControl('Call');
    await advanceTime(2 * SECOND_MS);
    expect(openUrl).toHaveBeenCalled();
    expect(await dumpStorage()).not.toContain(PHONE);
  });
});

test.each([
  { label: 'Call', endpoint: callEndpoints.revealPhone, code: 'phone_limit_reached' },
  { label: 'Message', endpoint: chatEndpoints.openConversation, code: 'thread_limit_reached' },
] as const)('the daily limit of $label says when to retry', async ({ label, endpoint, code }) => {
  api.setHandler(endpoint, () => {
    throw new ApiError(code, { retryAfterSeconds: 3 * 3600 });
  });
  await renderContactActions({ user: recruiter });
  await pressControl(label);
  expect(await screen.findByText(/daily limit .* Try again in 3 h\./)).toBeOnTheScreen();
});
