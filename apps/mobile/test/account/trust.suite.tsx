import { randomUUID } from 'node:crypto';

import { blockEndpoints } from '@onhand/core/contract/block';
import { legalEndpoints } from '@onhand/core/contract/legal';
import { recruiterEndpoints } from '@onhand/core/contract/recruiter';
import { reportEndpoints } from '@onhand/core/contract/report';
import { securityEndpoints } from '@onhand/core/contract/security';
import {
  verificationEndpoints,
  type VerificationRequest,
} from '@onhand/core/contract/verification';
import { screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';
import { createStoredValue, getAccountStorageKey } from '@/lib/storage';

import { sendMessagesAs, THREAD_PATH } from '../support/chat';
import { api } from '../support/in-memory-api';
import { createInvitation, createOffer, serveOffers } from '../support/offers';
import { fillField, pressControl, renderApp, terminateApp } from '../support/render-app';
import { completeSignIn, submitEmail } from '../support/sign-in';
import { recruiter, recruiterProfile, seeker } from '../support/users';

describe('legal texts', () => {
  beforeEach(() => {
    api.setHandler(legalEndpoints.getDocument, ({ params }) => ({
      blocks: [
        {
          kind: 'paragraph' as const,
          list_depth: 0,
          spans: [{ text: `Text of ${params.document}` }],
        },
      ],
    }));
  });

  test('a visitor opens the privacy notice from Settings', async () => {
    await renderApp({ url: '/settings' });
    await pressControl('Privacy notice');
    expect(await screen.findByText('Text of privacy')).toBeOnTheScreen();
  });

  test('reading the terms keeps the sign-up at its role step', async () => {
    await renderApp({ url: '/sign-in' });
    await completeSignIn(seeker, { isNewAccount: true });
    await pressControl('terms of use', 'link');
    await screen.findByText('Text of terms');
    await pressControl('Back');
    expect(screen.getByText(/you are 16 or older/)).toBeOnTheScreen();
  });
});

describe('verification', () => {
  const pendingRequest: VerificationRequest = {
    status: 'pending',
    company_name: recruiterProfile.company_name,
    company_number: '123456782',
    website: 'https://example.com/',
    rejection_reason: null,
    created_at: '2027-01-04T09:00:00.000Z',
  };

  async function openBusiness(request?: VerificationRequest) {
    api.setHandler(recruiterEndpoints.getProfile, () => recruiterProfile);
    if (request) api.setHandler(verificationEndpoints.getVerificationRequest, () => request);
    await renderApp({ url: '/business', user: recruiter });
  }

  test('a sent request shows as in progress', async () => {
    api.setHandler(verificationEndpoints.requestVerification, () => pendingRequest);
    await openBusiness();
    await pressControl('Ask for verification');
    await fillField('SIREN or SIRET number', '123 456 782');
    await fillField('Website', 'example.com');
    await pressControl('Send the request');
    expect(await screen.findByText('Verification in progress')).toBeOnTheScreen();
  });

  test('a rejection shows its reason', async () => {
    await openBusiness({ ...pendingRequest, status: 'rejected', rejection_reason: 'Wrong number' });
    expect(await screen.findByText('Wrong number')).toBeOnTheScreen();
  });

  test('typing a new name warns that the mark will be removed', async () => {
    await openBusiness({ ...pendingRequest, status: 'approved' });
    await screen.findByText('Verified restaurant');
    expect(screen.queryByText(/removes your verified mark/)).toBeNull();
    await fillField('Company name', 'Le Comptoir Bleu');
    expect(screen.getByText(/removes your verified mark/)).toBeOnTheScreen();
  });
});

describe('devices', () => {
  test('signing another device out removes it from the list', async () => {
    const instant = '2027-01-04T09:00:00.000Z';
    const device = {
      client_name: 'Firefox',
      is_mobile: false,
      created_at: instant,
      last_used_at: instant,
    };
    let items = [
      { ...device, id: randomUUID(), system_name: 'Linux', is_current: true },
      { ...device, id: randomUUID(), system_name: 'Windows', is_current: false },
    ];
    api.setHandler(securityEndpoints.listSessions, () => ({ items, next_cursor: null }));
    api.setHandler(securityEndpoints.revokeSession, ({ params }) => {
      items = items.filter(({ id }) => id !== params.id);
    });
    await renderApp({ url: '/my-devices', user: seeker });
    await pressControl('Sign out Firefox on Windows');
    await pressControl('Sign out');
    expect(await screen.findByText('You are signed in here and nowhere else.')).toBeOnTheScreen();
    expect(screen.getByText('Firefox on Linux')).toBeOnTheScreen();
  });

  test.each([
    { is_revoked: true, expected: null },
    { is_revoked: false, expected: 'unsent' },
  ])(
    'after a 401 with is_revoked $is_revoked, a draft is $expected',
    async ({ is_revoked, expected }) => {
      const storedDraft = createStoredValue(getAccountStorageKey(seeker.id, 'draft'));
      await renderApp({ url: '/settings', user: seeker });
      await storedDraft.write('unsent');
      await terminateApp();
      api.revokeSessions();
      api.setHandler(securityEndpoints.getRevocation, ({ headers }) => ({
        is_revoked: is_revoked && headers.has('Authorization'),
      }));
      await renderApp({ url: '/settings' });
      expect(await storedDraft.read()).toBe(expected);
    },
  );
});

describe('changing email', () => {
  beforeEach(async () => {
    api.setHandler(securityEndpoints.requestEmailChange, () => undefined);
    await renderApp({ url: '/settings', user: seeker });
    await pressControl('Change email');
    await submitEmail('new@example.com');
  });

  async function submitCodes() {
    await fillField('Code sent to your current email', '111111');
    await fillField('Code sent to your new email', '222222');
    await pressControl('Confirm');
  }

  test('sends each code in its own field', async () => {
    const handler = jest.fn(() => seeker);
    api.setHandler(securityEndpoints.changeEmail, handler);
    await submitCodes();
    await screen.findByText('Your email has been changed');
    const body = { email: 'new@example.com', current_email_code: '111111', code: '222222' };
    expect(handler).toHaveBeenCalledWith(expect.objectContaining({ body }));
  });

  test('returns to Settings with the new address', async () => {
    api.setHandler(securityEndpoints.changeEmail, ({ body }) => ({ ...seeker, email: body.email }));
    await submitCodes();
    await screen.findByText('Delete account');
    expect(screen.getByText('new@example.com')).toBeOnTheScreen();
  });

  test('says when the address is taken', async () => {
    api.setHandler(securityEndpoints.changeEmail, () => {
      throw new ApiError('email_taken');
    });
    await submitCodes();
    expect(await screen.findByText(/Another account already uses/)).toBeOnTheScreen();
  });
});

describe('reporting', () => {
  beforeEach(() => {
    api.setHandler(blockEndpoints.blockUser, () => undefined);
    api.setHandler(reportEndpoints.createReport, ({ body }) => ({
      ...body,
      id: randomUUID(),
      outcome: null,
      created_at: new Date().toISOString(),
    }));
  });

  async function startReportFromThread(actionName: string) {
    await sendMessagesAs(recruiter, 'Pay 50 € to apply.');
    await renderApp({ url: THREAD_PATH, user: seeker });
    await pressControl('Conversation options');
    await pressControl(actionName);
    await pressControl(/Scam/, 'radio');
  }

  function listReports() {
    return api.getRequests(reportEndpoints.createReport).map(({ body }) => body);
  }

  test('a business can be reported without a block', async () => {
    await startReportFromThread('Report this business');
    await pressControl(/Block them too/, 'switch');
    await pressControl('Send report');
    expect(listReports()).toMatchObject([{ kind: 'business', target_id: recruiter.id }]);
    expect(api.getRequests(blockEndpoints.blockUser)).toEqual([]);
  });

  test('retrying a failed block files no second report', async () => {
    api.setHandler(
      blockEndpoints.blockUser,
      jest.fn().mockRejectedValueOnce(new ApiError('internal_error')),
    );
    await startReportFromThread('Report this conversation');
    await pressControl('Report and block');
    await pressControl('Retry');
    expect(api.getRequests(blockEndpoints.blockUser)).toHaveLength(2);
    expect(listReports()).toHaveLength(1);
  });

  test('an offer is reported from its screen', async () => {
    const offer = createOffer({ invitation: createInvitation('pending') });
    serveOffers([offer]);
    await renderApp({ url: `/shift/${offer.id}`, user: seeker });
    await pressControl('Report this offer');
    await pressControl('Discrimination', 'radio');
    await pressControl('Send report');
    expect(listReports()).toMatchObject([
      { kind: 'offer', target_id: offer.id, reason: 'discrimination' },
    ]);
  });
});
