import { stackEndpoints } from '@onhand/core/contract/stack';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { api } from '../support/in-memory-api';
import { createCv, serveStack, WAITER_LYON_URL } from '../support/in-memory-stack';
import { fillField, pressControl, renderApp } from '../support/render-app';

function setLocationPermission(granted: boolean) {
  (Location.requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
}

function getLatestQuery() {
  return api.getRequests(stackEndpoints.getStack).at(-1)?.query;
}

async function pickTime(fieldName: RegExp, date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementationOnce(({ onValueChange }) => onValueChange?.(event, date));
    await pressControl(fieldName);
  } else {
    await pressControl(fieldName);
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', event, date);
    await pressControl('Done');
  }
}

beforeEach(() => serveStack([createCv()]));

describe('pickers', () => {
  test('choosing an activity and a city loads their stack', async () => {
    await renderApp({ url: '/search' });
    expect(screen.getByText('Choose an activity and a city')).toBeOnTheScreen();
    await pressControl('Activity');
    await fillField('Search activities', 'serveuse');
    await pressControl(/^Waiter/, 'radio');
    await pressControl('City');
    await pressControl(/^Lyon/, 'radio');

    expect(await screen.findByText('Inès')).toBeOnTheScreen();
  });

  test('a row selects the city that it shows after a search', async () => {
    await renderApp({ url: '/search' });
    await pressControl('City');
    await fillField('Search cities', 'villeurb');
    await pressControl(/^Villeurbanne/, 'radio');

    expect(screen.getByRole('button', { name: 'City, Villeurbanne' })).toBeOnTheScreen();
  });

  test('scrolling renders another page of rows', async () => {
    await renderApp({ url: '/search' });
    await pressControl('City');
    const rows = await screen.findByTestId('picker-rows');
    const pageRowCount = screen.getAllByRole('radio').length;
    fireEvent.scroll(rows, {
      nativeEvent: { contentOffset: { y: 10 }, contentSize: { height: 68 * pageRowCount } },
    });

    expect(screen.getAllByRole('radio')).toHaveLength(2 * pageRowCount);
  });

  test('"Near me" chooses the city around the device', async () => {
    setLocationPermission(true);
    await renderApp({ url: '/search' });
    await pressControl('City');
    await pressControl('Near me');

    expect(await screen.findByRole('button', { name: 'City, Lyon' })).toBeOnTheScreen();
  });

  test('a denied location permission leads to the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    setLocationPermission(false);
    await renderApp({ url: '/search' });
    await pressControl('City');
    await pressControl('Near me');
    await pressControl('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('period', () => {
  test("tomorrow's hours are changed with the system picker", async () => {
    await renderApp({ url: `${WAITER_LYON_URL}&when=tomorrow` });
    await pressControl(/Change/);
    await pickTime(/^End/, new Date(2001, 0, 15, 1, 30));
    await pressControl('Apply');

    expect(getLatestQuery()).toMatchObject({
      when: 'tomorrow',
      start_time: '19:00',
      end_time: '01:30',
    });
  });

  test('a past date is refused at its field', async () => {
    await renderApp({ url: `${WAITER_LYON_URL}&date=2020-01-15` });
    await pressControl(/Change/);
    await pressControl('Apply');

    expect(screen.getByText(/date within the coming year/)).toBeOnTheScreen();
  });

  test('pressing the selected period removes it', async () => {
    await renderApp({ url: `${WAITER_LYON_URL}&when=tonight` });
    await pressControl('Tonight', 'checkbox');

    expect(getLatestQuery()).not.toHaveProperty('when');
  });
});

describe('filters', () => {
  test('Apply sends every filter and keeps the rest of the search', async () => {
    await renderApp({ url: `${WAITER_LYON_URL}&radius_km=25` });
    await pressControl('Filters');
    await pressControl('Freelance', 'checkbox');
    await pressControl('Seasonal', 'checkbox');
    await pressControl('Monday', 'checkbox');
    await fillField('Maximum salary', '1 800,50 €');
    await pressControl('Per month', 'radio');
    await fillField('Minimum XP', ' 100 ');
    await pressControl('Table service');
    await fillField('Required skills', 'Fish & chips, C++');
    await pressControl('Apply');

    expect(getLatestQuery()).toMatchObject({
      radius_km: 25,
      contract_type: ['freelance', 'seasonal'],
      weekday: [0],
      max_salary: 1800.5,
      salary_period: 'month',
      min_xp: 100,
      skill: ['Table service', 'Fish & chips, C++'],
    });
  });

  test('Reset clears every filter', async () => {
    await renderApp({ url: `${WAITER_LYON_URL}&contract_type=freelance&min_xp=100` });
    await pressControl('Filters · 2');
    await pressControl('Reset');
    await pressControl('Apply');

    expect(await screen.findByRole('button', { name: 'Filters' })).toBeOnTheScreen();
  });

  test.each([
    ['Maximum salary', 'a lot', 'Enter an amount such as 12.50 or 1800.'],
    ['Minimum XP', '-5', 'This value is not valid.'],
    ['Required skills', 'x'.repeat(41), 'Use at most 40 characters.'],
  ])('an invalid %s shows its error', async (label, text, expectedError) => {
    await renderApp({ url: '/filters' });
    await fillField(label, text);
    await pressControl('Apply');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });
});
