import { randomUUID } from 'node:crypto';
import { ACTIVITIES } from '@onhand/core/catalog/activities';
import { PARIS, VILLEURBANNE } from '@onhand/core/testing/catalog-ids';
import type { Locator, Page } from '@playwright/test';
import { createVisibleSeeker, LYON } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { getCards, WAITER_LYON_PATH } from '../support/stack-page';

const LAST_ACTIVITY_NAME = ACTIVITIES.at(-1)?.name.en;
const MALIK = { identity: { first_name: 'Malik' } };
const MOTIVATION = { motivation: { motivation: 'I like a busy terrace. '.repeat(6) } };
const ALWAYS_FREE = {
  slots: {
    slots: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
      id: randomUUID(),
      weekday,
      start_time: '00:00',
      end_time: '00:00',
      ends_next_day: true,
    })),
  },
};

async function chooseFirstMatch(page: Page, pickerName: string, query: string) {
  await page.getByRole('button', { name: new RegExp(`^${pickerName}`) }).click();
  await page.getByRole('dialog').getByRole('textbox').fill(query);
  await page.keyboard.press('Enter');
}

async function scrollUntilVisible(page: Page, locator: Locator) {
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(locator).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('"I\'m hiring" prompts for an activity and a city, without sign-in', async ({ openPage }) => {
  const page = await openPage('/');
  await page.getByRole('button', { name: "I'm hiring" }).click();

  await expect(page.getByText('Choose an activity and a city')).toBeVisible();
});

test('the card with more XP is listed first', async ({ server, openPage }) => {
  await createVisibleSeeker(server, {
    ...MALIK,
    ...MOTIVATION,
    contracts: { contract_types: ['seasonal'] },
    experiences: {
      experiences: [
        {
          id: randomUUID(),
          title: 'Runner',
          employer: 'Le Quai',
          start_month: '2024-06',
          end_month: null,
          description: '',
        },
      ],
    },
  });
  await createVisibleSeeker(server, MOTIVATION);
  const page = await openPage(WAITER_LYON_PATH);

  await expect(getCards(page)).toHaveText([/Malik140 XP/, /Inès90 XP/]);
});

test('a seeker who switched off is absent after a refresh', async ({ server, openPage }) => {
  await createVisibleSeeker(server, MALIK);
  const seeker = await createVisibleSeeker(server);
  const page = await openPage(WAITER_LYON_PATH);
  await expect(getCards(page)).toHaveCount(2);
  await seeker.put('/me/availability', { is_available: false });
  await page.getByRole('button', { name: 'Refresh' }).click();

  await expect(getCards(page)).toHaveText([/Malik/]);
});

test('a seeker with Lyon and Paris is in the Paris stack too', async ({ server, openPage }) => {
  await createVisibleSeeker(server, { locations: { city_ids: [LYON, PARIS] } });
  const page = await openPage('/search');
  await chooseFirstMatch(page, 'Activity', 'serveuse');
  await chooseFirstMatch(page, 'City', 'paris');

  await expect(getCards(page)).toHaveText([/Inès.*Waiter · Paris/]);
});

test('the freelance filter keeps only those who accept freelance', async ({ server, openPage }) => {
  await createVisibleSeeker(server, { contracts: { contract_types: ['seasonal', 'freelance'] } });
  await createVisibleSeeker(server, { ...MALIK, contracts: { contract_types: ['long_term'] } });
  const page = await openPage(WAITER_LYON_PATH);
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Freelance' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(getCards(page)).toHaveText([/Inès/]);
});

test('a shared address opens the same search in another browser', async ({ openPage }) => {
  const page = await openPage(WAITER_LYON_PATH);
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await page.getByLabel('Required skills').fill('Fish & chips, C++');
  await page.getByRole('button', { name: 'Apply' }).click();
  await page.getByRole('checkbox', { name: 'Tomorrow' }).click();
  await page.waitForURL(/when=tomorrow/);
  const otherPage = await openPage(page.url());

  await expect(otherPage.getByRole('button', { name: '19:00 – 23:00' })).toBeVisible();
  await otherPage.getByRole('button', { name: 'Filters · 2' }).click();
  await expect(otherPage.getByRole('checkbox', { checked: true })).toHaveText(['Mon', 'Fri']);
  await expect(otherPage.getByRole('button', { name: 'Remove Fish & chips, C++' })).toBeVisible();
});

test('a malformed address keeps its valid criteria', async ({ openPage }) => {
  const page = await openPage('/search?activity_id=1&city_id=7&when=soon&weekday=9&max_salary=%00');

  await expect(page.getByText('Choose an activity and a city')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Activity, Waiter' })).toBeVisible();
});

test('an address with a past date offers the search without it', async ({ server, openPage }) => {
  await createVisibleSeeker(server);
  const page = await openPage(`${WAITER_LYON_PATH}&date=2020-01-01`);
  await page.getByText('These hours have passed').waitFor();
  await page.getByRole('button', { name: 'Search at any time' }).click();

  await expect(getCards(page)).toHaveText([/Inès/]);
});

test('Tonight with a radius finds who is free in the next town', async ({ server, openPage }) => {
  await createVisibleSeeker(server, MALIK);
  await createVisibleSeeker(server, { ...ALWAYS_FREE, locations: { city_ids: [VILLEURBANNE] } });
  const page = await openPage(WAITER_LYON_PATH);
  await page.getByRole('checkbox', { name: 'Tonight' }).click();
  await page.getByText('No available profiles here yet — widen filters').waitFor();
  await page.getByRole('button', { name: '1 within 10 km' }).click();

  await expect(getCards(page)).toHaveText([/Inès.*Villeurbanne · 3 km/]);
});

test('"Near me" chooses the city around the browser', async ({ openPage }) => {
  const page = await openPage('/search', undefined, {
    permissions: ['geolocation'],
    geolocation: { latitude: 45.75, longitude: 4.84 },
  });
  await page.getByRole('button', { name: 'City', exact: true }).click();
  await page.getByRole('button', { name: 'Near me' }).click();

  await expect(page.getByRole('button', { name: 'City, Lyon' })).toBeVisible();
});

test('scrolling loads the cards after the first 20', async ({ server, openPage }) => {
  await createVisibleSeeker(server, MALIK);
  await Promise.all(Array.from({ length: 20 }, () => createVisibleSeeker(server, MOTIVATION)));
  const page = await openPage(WAITER_LYON_PATH);
  await getCards(page).first().hover();

  await scrollUntilVisible(page, page.getByText('Malik'));
});

test('returning from a CV keeps the scroll position', async ({ server, openPage }) => {
  await createVisibleSeeker(server, MALIK);
  await Promise.all(Array.from({ length: 25 }, () => createVisibleSeeker(server, MOTIVATION)));
  const page = await openPage(WAITER_LYON_PATH);
  await getCards(page).first().hover();
  const lastCard = getCards(page).filter({ hasText: 'Malik' });
  await scrollUntilVisible(page, lastCard);
  // The tap directly follows a scroll, whose last event then arrives while the list is hidden.
  const initialBox = await lastCard.evaluate(async (card: HTMLElement) => {
    card.scrollIntoView({ block: 'end' });
    await new Promise(requestAnimationFrame);
    const { x, y, width, height } = card.getBoundingClientRect();
    card.click();
    return { x, y, width, height };
  });
  await page.getByRole('button', { name: 'Message', exact: true }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect.poll(() => lastCard.boundingBox()).toEqual(initialBox);
});

for (const fontSize of ['100%', '70%']) {
  test(`a picker scrolls to its last row, with text at ${fontSize}`, async ({ openPage }) => {
    const page = await openPage('/search');
    await page.evaluate((size) => (document.documentElement.style.fontSize = size), fontSize);
    await page.getByRole('button', { name: 'Activity' }).click();
    await page.getByRole('radio', { name: 'Waiter', exact: true }).hover();

    await scrollUntilVisible(page, page.getByRole('radio', { name: LAST_ACTIVITY_NAME }));
  });
}

test('live changes leave the visible cards where they are', async ({ server, openPage }) => {
  const seeker = await createVisibleSeeker(server);
  const page = await openPage(WAITER_LYON_PATH);
  await page.getByText('Waiter · Lyon').waitFor();
  const initialBox = await getCards(page).boundingBox();
  await seeker.put('/me/availability', { is_available: false });
  await createVisibleSeeker(server, MALIK);
  await page.getByRole('button', { name: '1 new profile' }).waitFor();

  await expect(getCards(page)).toHaveText([/Inès.*No longer available/]);
  expect(await getCards(page).boundingBox()).toEqual(initialBox);
});

test('without the server, a reload shows the cached stack', async ({ server, openPage }) => {
  await createVisibleSeeker(server);
  const page = await openPage(WAITER_LYON_PATH);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Inès'));
  await page.context().route(/\/(stack|health)([/?]|$)/, (route) => route.abort());
  await page.reload();

  await expect(page.getByText('Offline')).toBeVisible();
  await expect(getCards(page)).toHaveText([/Inès/]);
});
