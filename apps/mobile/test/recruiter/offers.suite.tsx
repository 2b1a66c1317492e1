import { availabilityEndpoints } from '@onhand/core/contract/availability';
import { offerEndpoints, type Offer } from '@onhand/core/contract/offer';
import { recruiterEndpoints } from '@onhand/core/contract/recruiter';
import { VILLEURBANNE } from '@onhand/core/testing/catalog-ids';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { formatOfferTitle } from '@/features/offers/format-offer';
import { calculateGrossPay } from '@/features/offers/offer-rules';
import { roundHours } from '@/features/offers/round-hours';
import { ApiError, NetworkError } from '@/lib/api/errors';

import { api } from '../support/in-memory-api';
import { getLatestSocket } from '../support/in-memory-socket';
import { createCv, serveStack, WAITER_LYON_URL } from '../support/in-memory-stack';
import {
  createInvitation,
  createOffer,
  serveOffers,
  SHIFT_PERIOD,
  toCandidateSummary,
} from '../support/offers';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { recruiter, recruiterProfile, seeker } from '../support/users';

const ines = createCv({ first_name: 'Inès' });
const malik = createCv({ first_name: 'Malik' });

beforeEach(() => {
  serveStack([ines, malik]);
  api.setHandler(recruiterEndpoints.getProfile, () => recruiterProfile);
  api.setHandler(availabilityEndpoints.resolvePeriod, () => SHIFT_PERIOD);
});

describe('sending an offer', () => {
  const latestOffer = createOffer({ hourly_rate: 14.5 });

  beforeEach(() => {
    serveOffers([latestOffer]);
    api.setHandler(offerEndpoints.createOffer, () => latestOffer);
  });

  async function openFormFromStack() {
    await renderApp({ url: WAITER_LYON_URL, user: recruiter });
    await pressControl('Offer a shift');
    await pressControl(/Inès/, 'checkbox');
    await pressControl(/Malik/, 'checkbox');
    await pressControl('Send offer to 2');
  }

  function failFirstAttempt(error: Error) {
    const handler = jest.fn().mockRejectedValueOnce(error).mockResolvedValue(latestOffer);
    api.setHandler(offerEndpoints.createOffer, handler);
  }

  function listSentBodies() {
    return api.getRequests(offerEndpoints.createOffer).map(({ body }) => body);
  }

  test('the search and the latest offer fill the form', async () => {
    await openFormFromStack();
    await pressControl('Send offer');
    expect(listSentBodies()).toMatchObject([
      {
        candidate_ids: [ines.id, malik.id],
        activity_id: 1,
        city_id: latestOffer.city_id,
        starts_at: SHIFT_PERIOD.starts_at,
        hourly_rate: 14.5,
        address: 'Place des Terreaux',
        places: 1,
      },
    ]);
  });

  test('the address of an offer in another city is not reused', async () => {
    await renderApp({ url: `/new-offer?to=${ines.id}&city_id=${VILLEURBANNE}`, user: recruiter });
    expect(await screen.findByLabelText('Address')).toHaveDisplayValue('');
  });

  test('a CV sends an offer to that person alone', async () => {
    await renderApp({ url: `/cv/${malik.id}`, user: recruiter });
    await pressControl('Offer Malik a shift');
    await pressControl('Send offer');
    expect(listSentBodies()).toMatchObject([{ candidate_ids: [malik.id] }]);
  });

  test('the gross total follows a rate typed with a decimal comma', async () => {
    await openFormFromStack();
    await fillField('Gross hourly pay', '12,50 €');
    await pressControl('One more place');
    expect(await screen.findByText('€87.50 gross each · €175 for 2 places')).toBeVisible();
  });

  test('a retry after a lost response repeats the client id and the typed values', async () => {
    failFirstAttempt(new NetworkError());
    await openFormFromStack();
    await fillField('Note (optional)', 'Black shirt');
    await pressControl('Send offer');
    await pressControl('Retry');
    const [firstBody, secondBody] = listSentBodies();
    expect(firstBody).toMatchObject({ client_id: expect.any(String), note: 'Black shirt' });
    expect(secondBody).toEqual(firstBody);
  });

  test('an unavailable recipient is named and left out of the next attempt', async () => {
    const fields = { 'candidate_ids.1': { code: 'unknown_id' } } as const;
    failFirstAttempt(new ApiError('candidate_unavailable', { fields }));
    await openFormFromStack();
    await pressControl('Send offer');
    expect(await screen.findByText(/Malik is no longer available/)).toBeVisible();
    await pressControl('Send offer');
    expect(listSentBodies()[1]?.candidate_ids).toEqual([ines.id]);
  });

  test('the thread limit says how many conversations remain', async () => {
    const fields = { candidate_ids: { code: 'too_many', limit: 1 } } as const;
    failFirstAttempt(new ApiError('thread_limit_reached', { fields }));
    await openFormFromStack();
    await pressControl('Send offer');
    expect(await screen.findByText(/only 1 more conversation today/)).toBeVisible();
  });

  test('someone who has switched off cannot be selected', async () => {
    const cv = createCv();
    serveStack([cv]);
    await renderApp({ url: WAITER_LYON_URL, user: recruiter });
    await pressControl('Offer a shift');
    cv.is_available = false;
    await screen.findByText('No longer available', {}, { timeout: 10_000, interval: 1000 });
    await pressControl(/Inès/, 'checkbox');
    expect(screen.getByRole('checkbox', { name: /Inès/ })).not.toBeChecked();
  });

  test('the hardware back button ends a selection, on Android only', async () => {
    await renderApp({ url: WAITER_LYON_URL, user: recruiter });
    await pressControl('Offer a shift');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    const expectedRole = Platform.OS === 'android' ? 'button' : 'checkbox';
    expect(screen.getByRole(expectedRole, { name: /Inès/ })).toBeOnTheScreen();
  });

  test('more people are invited from the Stack without a second form', async () => {
    api.setHandler(offerEndpoints.inviteCandidates, () => latestOffer);
    const app = await renderApp({ url: `/shift/${latestOffer.id}`, user: recruiter });
    await pressControl('Invite more people');
    await pressControl(/Malik/, 'checkbox');
    await pressControl('Invite 1 person');
    expect(api.getRequests(offerEndpoints.inviteCandidates)).toMatchObject([
      { params: { id: latestOffer.id }, body: { candidate_ids: [malik.id] } },
    ]);
    expect(app.getPathname()).toBe(`/shift/${latestOffer.id}`);
  });

  test('someone who already has the offer cannot be invited again', async () => {
    const invitee = { ...createInvitation('declined'), candidate: toCandidateSummary(malik) };
    const offer = createOffer({ invitees: [invitee] });
    serveOffers([offer]);
    await renderApp({ url: `/shift/${offer.id}`, user: recruiter });
    await pressControl('Invite more people');
    await pressControl(/Malik/, 'checkbox');
    expect(await screen.findByText('Malik already has this offer.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Malik/ })).not.toBeChecked();
  });

  test.each([
    { controls: ['Book Inès again'], places: 1 },
    { controls: ['Repeat this offer', 'Send offer to 1'], places: 4 },
  ])('$controls.0 copies a past offer', async ({ controls, places }) => {
    const invitee = {
      ...createInvitation('accepted'),
      is_confirmed_by_recruiter: true,
      candidate: toCandidateSummary(ines),
    };
    const terms = { hourly_rate: 18, address: '3 rue Mercière', note: 'Wedding' };
    const pastOffer = createOffer({
      ...terms,
      status: 'expired',
      has_ended: true,
      places: 4,
      invitees: [invitee],
    });
    serveOffers([latestOffer, pastOffer]);
    await renderApp({ url: `/shift/${pastOffer.id}`, user: recruiter });
    for (const name of [...controls, 'Send offer']) await pressControl(name);
    expect(listSentBodies()).toMatchObject([{ ...terms, places, candidate_ids: [ines.id] }]);
  });
});

describe('receiving an offer', () => {
  async function renderShifts(...offers: Offer[]) {
    serveOffers(offers);
    await renderApp({ url: '/shifts', user: seeker });
  }

  function createPendingOffer() {
    return createOffer({ invitation: createInvitation('pending') });
  }

  test.each([
    ['filled', 'pending', 'Filled: every place is taken'],
    ['expired', 'pending', 'This offer has expired'],
    ['expired', 'accepted', 'You’re booked'],
    ['open', 'cancelled', 'This shift was cancelled'],
  ] as const)('offer %s and invitation %s read "%s"', async (status, invitationStatus, label) => {
    await renderShifts(createOffer({ status, invitation: createInvitation(invitationStatus) }));
    expect(await screen.findByText(label)).toBeVisible();
    expect(screen.queryByRole('button', { name: /Accept/ })).toBeNull();
  });

  test('an event updates the card', async () => {
    const offer = createPendingOffer();
    await renderShifts(offer);
    await screen.findByText('1 place left');
    offer.status = 'filled';
    act(() => getLatestSocket().emitFrame({ type: 'offer.changed', offer_id: offer.id }));
    expect(await screen.findByText('Filled: every place is taken')).toBeVisible();
  });

  test('a refused acceptance refreshes the card', async () => {
    const offer = createPendingOffer();
    api.setHandler(offerEndpoints.acceptOffer, () => {
      offer.status = 'filled';
      throw new ApiError('offer_full');
    });
    await renderShifts(offer);
    await pressControl('Accept shift');
    expect(await screen.findByText('Filled: every place is taken')).toBeVisible();
  });

  test('an overlap with an accepted shift is explained', async () => {
    await renderShifts(
      createPendingOffer(),
      createOffer({ invitation: createInvitation('accepted') }),
    );
    expect(await screen.findByText(/clashes with a shift you accepted/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Accept shift' })).toBeDisabled();
  });

  test('a shift may start when an accepted one ends', async () => {
    const earlierShift = createOffer({
      invitation: createInvitation('accepted'),
      starts_at: '2030-03-08T12:00:00.000Z',
      ends_at: SHIFT_PERIOD.starts_at,
    });
    await renderShifts(earlierShift, createPendingOffer());
    expect(await screen.findByRole('button', { name: 'Accept shift' })).toBeEnabled();
  });

  test('a past shift is confirmed from the history', async () => {
    const invitation = createInvitation('accepted');
    const offer = createOffer({ status: 'filled', has_ended: true, invitation });
    api.setHandler(offerEndpoints.confirmOwnShift, () => {
      invitation.is_confirmed_by_seeker = true;
      return offer;
    });
    await renderShifts(offer);
    await pressControl('History', 'radio');
    await pressControl('I worked this shift');
    expect(await screen.findByText('Worked')).toBeVisible();
  });
});

test.each([
  ['2030-03-08T12:00', 'Waiter, tonight'],
  ['2030-03-09T12:00', 'Waiter, Fri 8 Mar'],
])('at %s, an offer cached on 8 March is titled "%s"', (now, expectedTitle) => {
  jest.setSystemTime(new Date(now));
  expect(formatOfferTitle(createOffer(), 'en')).toBe(expectedTitle);
});

test('gross pay is rounded to the cent', () => {
  const period = { starts_at: '2030-03-08T17:00:00Z', ends_at: '2030-03-08T20:20:00Z' };
  expect(calculateGrossPay(period, 12.02)).toBe(40.07);
});

test.each([
  ['19:03', '23:00', '19:15', '23:00'],
  ['23:10', '01:10', '23:15', '01:00'],
  ['22:50', '23:00', '22:50', '23:00'],
  ['23:50', '01:50', '23:50', '01:50'],
])(
  'a search from %s to %s prefills %s to %s',
  (start_time, end_time, expectedStart, expectedEnd) => {
    expect(roundHours({ start_time, end_time })).toEqual({
      start_time: expectedStart,
      end_time: expectedEnd,
    });
  },
);
