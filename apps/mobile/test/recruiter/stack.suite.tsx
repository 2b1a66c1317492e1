import { stackEndpoints } from '@onhand/core/contract/stack';
import { VILLEURBANNE } from '@onhand/core/testing/catalog-ids';
import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';

import { api } from '../support/in-memory-api';
import { createCv, serveStack, WAITER_LYON_URL } from '../support/in-memory-stack';
import { advanceTime, pressControl, renderApp, terminateApp } from '../support/render-app';

const POLL_WAIT_MS = 6000;

async function openStack() {
  const app = await renderApp({ url: WAITER_LYON_URL });
  await screen.findByText(/^[\d,+]+ available$/);
  return app;
}

function createRankedCvs(count: number) {
  return Array.from({ length: count }, (_item, index) => createCv({ xp: 400 - index }));
}

function getList() {
  return screen.UNSAFE_getByType(FlashList);
}

/** Reads the list's data, since it renders only the cards near the viewport. */
function getLoadedIds() {
  return (getList().props.data as { id: string }[]).map(({ id }) => id);
}

async function fireListEvent(eventName: 'endReached' | 'refresh') {
  fireEvent(getList(), eventName);
  await advanceTime(100);
}

test('a card shows the name, XP, activity, city, last use, contracts and salary', async () => {
  serveStack([
    createCv({
      xp: 480,
      contract_types: ['freelance'],
      salary_amount: 14.5,
      salary_period: 'hour',
      last_active_at: new Date(Date.now() - 4.5 * 60_000).toISOString(),
    }),
  ]);
  await openStack();

  expect(screen.getByTestId('candidate-card')).toHaveTextContent(
    /Inès480 XPWaiter · Lyon●\sAvailable · active 4 min agoFreelance€14.50\/h$/,
  );
});

test('a capped total reads "1,000+"', async () => {
  api.setHandler(stackEndpoints.getStack, () => ({
    items: [],
    next_cursor: null,
    total: 1000,
    is_total_capped: true,
  }));
  await openStack();

  expect(screen.getByText('1,000+ available')).toBeOnTheScreen();
});

test('an empty stack offers the change that finds someone', async () => {
  serveStack([createCv({ city_ids: [VILLEURBANNE] })]);
  await openStack();
  expect(screen.getByText('No available profiles here yet — widen filters')).toBeOnTheScreen();
  await pressControl('1 within 10 km');

  expect(await screen.findByText('Waiter · Villeurbanne · 3 km')).toBeOnTheScreen();
});

describe('paging', () => {
  test('a card that is in two pages is listed once', async () => {
    const cvs = createRankedCvs(45);
    const expectedIds = cvs.map(({ id }) => id);
    serveStack(cvs);
    await openStack();
    cvs.push(createCv({ xp: 470 }));
    await fireListEvent('endReached');
    await fireListEvent('endReached');

    expect(getLoadedIds()).toEqual(expectedIds);
  });

  test('a refresh replaces the later pages too', async () => {
    const lastCv = createCv({ xp: 40 });
    serveStack([...createRankedCvs(25), lastCv]);
    await openStack();
    await fireListEvent('endReached');
    expect(getLoadedIds()).toContain(lastCv.id);
    lastCv.is_available = false;
    await fireListEvent('refresh');

    expect(getLoadedIds()).not.toContain(lastCv.id);
  });

  test('a failed refresh keeps the loaded pages', async () => {
    serveStack(createRankedCvs(25));
    await openStack();
    await fireListEvent('endReached');
    api.connection = 'unreachable';
    await fireListEvent('refresh');

    expect(getLoadedIds()).toHaveLength(25);
  });
});

describe('live updates', () => {
  test('a card whose owner switched off is marked in place', async () => {
    const cv = createCv();
    serveStack([cv]);
    await openStack();
    cv.is_available = false;
    await advanceTime(POLL_WAIT_MS);

    expect(screen.getByTestId('candidate-card')).toHaveTextContent(/No longer available/);
  });

  test('a new candidate is listed only after the pill is pressed', async () => {
    const cvs = [createCv()];
    serveStack(cvs);
    await openStack();
    cvs.push(createCv({ first_name: 'Malik', xp: 300 }));
    await advanceTime(POLL_WAIT_MS);
    expect(screen.queryByText('Malik')).toBeNull();
    await pressControl('1 new profile');

    expect(await screen.findByText('Malik')).toBeOnTheScreen();
    expect(screen.queryByText('1 new profile')).toBeNull();
  });

  test('a stack behind another screen is not polled', async () => {
    serveStack([createCv()]);
    await openStack();
    await pressControl('Filters');
    await advanceTime(3 * POLL_WAIT_MS);

    expect(api.getRequests(stackEndpoints.getStackChanges)).toEqual([]);
  });
});

describe('offline', () => {
  test('a recent search opens from the cache after a relaunch', async () => {
    serveStack([createCv()]);
    await openStack();
    await advanceTime(3000);
    await terminateApp();
    api.connection = 'unreachable';
    await renderApp({ url: '/search' });
    await pressControl('Waiter · Lyon');

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Inès')).toBeOnTheScreen();
  });

  test('a stack that failed to load recovers with the connection', async () => {
    serveStack([createCv()]);
    api.connection = 'unreachable';
    await renderApp({ url: WAITER_LYON_URL });
    await screen.findByRole('button', { name: 'Retry' });
    api.connection = 'online';
    await advanceTime(POLL_WAIT_MS);

    expect(await screen.findByText('Inès')).toBeOnTheScreen();
  });
});

describe('a cached stack', () => {
  async function relaunchWithError(error: ApiError) {
    serveStack([createCv()]);
    await openStack();
    await advanceTime(3000);
    await terminateApp();
    api.setHandler(stackEndpoints.getStack, () => Promise.reject(error));
    await renderApp({ url: WAITER_LYON_URL });
  }

  test('stays on screen with a toast when the server fails', async () => {
    await relaunchWithError(new ApiError('internal_error'));

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByText('Inès')).toBeOnTheScreen();
  });

  test('is withdrawn once its hours have passed', async () => {
    const fields = { date: { code: 'too_small' } } as const;
    await relaunchWithError(new ApiError('validation_failed', { fields }));

    expect(await screen.findByText('These hours have passed')).toBeOnTheScreen();
  });
});
