import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';

import { DAY_PARTS, listAvailableWeekdays } from '@/features/cv-detail/day-parts';

import { api } from '../support/in-memory-api';
import { createCv, serveStack, WAITER_LYON_URL } from '../support/in-memory-stack';
import { advanceTime, pressControl, renderApp } from '../support/render-app';

function createSlot(weekday: number, start_time: string, end_time: string) {
  return { id: 'slot', weekday, start_time, end_time, ends_next_day: end_time <= start_time };
}

async function openCv(cv = createCv()) {
  serveStack([cv]);
  await renderApp({ url: `/cv/${cv.id}` });
  await screen.findByRole('heading', { name: cv.first_name });
  return cv;
}

test("a CV opens with its card's data before the server answers", async () => {
  serveStack([createCv()]);
  await renderApp({ url: WAITER_LYON_URL });
  await screen.findByText('Inès');
  api.connection = 'unresponsive';
  await pressControl(/Inès/);

  expect(screen.getByRole('heading', { name: 'Inès' })).toBeOnTheScreen();
});

test('a double tap on a card opens its CV once', async () => {
  serveStack([createCv()]);
  const app = await renderApp({ url: WAITER_LYON_URL });
  const card = await screen.findByRole('button', { name: /Inès/ });
  act(() => {
    fireEvent.press(card);
    fireEvent.press(card);
  });
  await pressControl('Back');

  expect(app.getPathname()).toBe('/search');
});

test('a slot past midnight shows its exact hours', async () => {
  await openCv(createCv({ slots: [createSlot(4, '19:00', '02:00')] }));

  expect(screen.getByRole('listitem')).toHaveTextContent('Friday19:00 – 02:00 next day');
});

test("a suggested skill is shown in the reader's language", async () => {
  await openCv(createCv({ skills: ['Anglais'] }));

  expect(screen.getByText('English')).toBeOnTheScreen();
});

test('an open CV is withdrawn when its owner switches off', async () => {
  const cv = await openCv();
  cv.is_available = false;
  await advanceTime(11_000);

  expect(screen.getByText('Not available right now')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
});

test('a malformed id reads as an unavailable CV', async () => {
  await renderApp({ url: '/cv/not-an-id' });

  expect(await screen.findByText('Not available right now')).toBeOnTheScreen();
});

test("Share hands the CV's address to the system", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const cv = await openCv();
  await pressControl('Share this CV');

  expect(share).toHaveBeenCalledWith({
    title: 'Inès’s CV',
    [Platform.OS === 'ios' ? 'url' : 'message']: `https://api.onhand.test/cv/${cv.id}`,
  });
});

test.each([
  [4, '19:00', '02:00', ['evening 4', 'night 4']],
  [2, '11:30', '15:00', ['afternoon 2']],
  [6, '22:00', '07:00', ['morning 0', 'evening 6', 'night 6']],
  [0, '01:00', '03:00', ['night 6']],
  [1, '09:00', '09:30', ['morning 1']],
])('the grid shows weekday %i from %s to %s as %j', (weekday, start, end, expectedCells) => {
  const slots = [createSlot(weekday, start, end)];
  const cells = DAY_PARTS.flatMap((dayPart) =>
    listAvailableWeekdays(slots, dayPart).map((day) => `${dayPart.name} ${day}`),
  );

  expect(cells).toEqual(expectedCells);
});
