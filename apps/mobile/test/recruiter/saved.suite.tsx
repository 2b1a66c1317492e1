import { randomUUID } from 'node:crypto';

import { savedSearchEndpoints, type SavedSearch } from '@onhand/core/contract/saved-search';
import { shortlistEndpoints, type ShortlistEntry } from '@onhand/core/contract/shortlist';
import { cardSchema } from '@onhand/core/contract/stack';
import { LYON } from '@onhand/core/testing/catalog-ids';
import { screen, within } from '@testing-library/react-native';

import { api } from '../support/in-memory-api';
import { createCv, serveStack, WAITER_LYON_URL } from '../support/in-memory-stack';
import { toCandidateSummary } from '../support/offers';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { recruiter, seeker } from '../support/users';

const ines = createCv({ first_name: 'Inès', xp: 90, verified_shift_count: 3 });
const malik = createCv({ first_name: 'Malik', verified_shift_count: 0 });
const inesCard = cardSchema.parse({ ...ines, main_activity_id: 1, city_id: LYON });
const inesEntry: ShortlistEntry = {
  candidate: toCandidateSummary(ines),
  card: inesCard,
  note: 'Knows our till',
  created_at: new Date().toISOString(),
};

function serveShortlist(...items: ShortlistEntry[]) {
  api.setHandler(shortlistEndpoints.listShortlist, () => ({ items, next_cursor: null }));
}

function serveSavedSearch(contract_type: SavedSearch['query']['contract_type']) {
  const savedSearch: SavedSearch = {
    id: randomUUID(),
    query: { activity_id: 1, city_id: LYON, contract_type, skill: [], weekday: [] },
    alerted_at: new Date().toISOString(),
    new_matches: [inesCard],
    created_at: new Date().toISOString(),
  };
  api.setHandler(savedSearchEndpoints.listSavedSearches, () => ({
    items: [savedSearch],
    next_cursor: null,
  }));
}

beforeEach(() => serveStack([ines, malik]));

describe('shortlist', () => {
  test('it tells who is available now', async () => {
    const candidate = toCandidateSummary({ ...malik, is_available: false });
    serveShortlist(inesEntry, { ...inesEntry, candidate, card: null });
    await renderApp({ url: '/saved', user: recruiter });
    expect(await screen.findByText('1 of 2 available now')).toBeVisible();
    await pressControl('Offer a shift');
    expect(screen.getByRole('checkbox')).toHaveTextContent(/Inès/);
  });

  test('a failed save keeps the typed note', async () => {
    serveShortlist(inesEntry);
    await renderApp({ url: '/saved', user: recruiter });
    await pressControl('Knows our till');
    await fillField('Private note', 'Call after 3');
    api.connection = 'unreachable';
    await pressControl('Save');
    expect(await screen.findByText(/can’t reach the server/)).toBeVisible();
    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Call after 3');
  });

  test('removing an entry with a note asks first', async () => {
    serveShortlist(inesEntry);
    api.setHandler(shortlistEndpoints.deleteShortlistEntry, () => serveShortlist());
    await renderApp({ url: '/saved', user: recruiter });
    await pressControl('Remove Inès from the shortlist');
    expect(api.getRequests(shortlistEndpoints.deleteShortlistEntry)).toEqual([]);
    await pressControl('Remove');
    expect(await screen.findByText('Nobody on your shortlist yet')).toBeVisible();
  });
});

describe('saved searches', () => {
  test('the Stack recognises a saved search whose filters are in another order', async () => {
    serveSavedSearch(['freelance', 'seasonal']);
    const url = `${WAITER_LYON_URL}&contract_type=seasonal&contract_type=freelance`;
    await renderApp({ url, user: recruiter });
    expect(await screen.findByRole('checkbox', { name: 'Alert on' })).toBeChecked();
  });

  test('a new match opens its CV', async () => {
    serveSavedSearch([]);
    const app = await renderApp({ url: '/saved', user: recruiter });
    await pressControl('Searches · 1 new', 'radio');
    await pressControl(/Inès/);
    expect(app.getPathname()).toBe(`/cv/${ines.id}`);
  });
});

test('only a contacted card is marked', async () => {
  api.setHandler(shortlistEndpoints.getCandidateMarks, () => ({
    contacted_ids: [malik.id],
    shortlisted_ids: [],
  }));
  await renderApp({ url: WAITER_LYON_URL, user: recruiter });
  await screen.findByText('Contacted');
  expect(
    within(screen.getByRole('button', { name: /Malik/ })).getByText('Contacted'),
  ).toBeVisible();
});

test('a CV shows its verified shifts', async () => {
  await renderApp({ url: `/cv/${ines.id}` });
  expect(await screen.findByText('3 shifts confirmed by verified businesses')).toBeVisible();
});

test('a CV without verified shifts does not mention them', async () => {
  await renderApp({ url: `/cv/${malik.id}` });
  await screen.findByText('Malik');
  expect(screen.queryByText(/verified/)).toBeNull();
});

test('a seeker can neither shortlist nor book', async () => {
  await renderApp({ url: `/cv/${malik.id}`, user: seeker });
  await screen.findByText('Malik');
  expect(screen.queryByRole('button', { name: /shortlist|Offer/ })).toBeNull();
});
