import { expect, test } from 'vitest';
import { LYON } from '../support/accounts';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

async function getPeriod(query: string) {
  return (await server.anonymous.get(`/period?city_id=${LYON}&${query}`)).body;
}

test.each([
  ['when=now', '2040-01-02T09:00', '2040-01-02T11:00'],
  ['when=tonight', '2040-01-02T18:00', '2040-01-02T22:00'],
  ['when=tomorrow&start_time=22h&end_time=2h', '2040-01-03T21:00', '2040-01-04T01:00'],
  ['date=2040-03-24&start_time=22:00&end_time=02:30', '2040-03-24T21:00', '2040-03-25T01:00'],
  ['date=2040-10-28&start_time=02:30&end_time=04:00', '2040-10-28T00:30', '2040-10-28T03:00'],
])('%s is %s to %s UTC', async (query, start, end) => {
  expect(await getPeriod(query)).toMatchObject({
    starts_at: `${start}:00.000Z`,
    ends_at: `${end}:00.000Z`,
  });
});

test.each([
  ['20:15', '23:00', '2040-01-02'],
  ['23:00', '01:00', '2040-01-03'],
])('at %s, tonight lasts until %s', async (start_time, end_time, end_date) => {
  server.clock.setTime(`2040-01-02T${start_time}:30+01:00`);
  expect(await getPeriod('when=tonight')).toMatchObject({ start_time, end_time, end_date });
});

test.each([
  ['', 'date', 'required'],
  ['date=2040-01-01', 'date', 'too_small'],
  ['date=9999-12-31', 'date', 'too_large'],
  ['date=2040-02-30', 'date', 'invalid'],
  ['when=now&date=2040-01-03', 'date', 'invalid'],
  ['when=tomorrow&start_time=10:00', 'end_time', 'required'],
  ['free_from=2040-01-03T10:00:00Z', 'free_to', 'required'],
  ['free_from=2040-01-03T10:00:00Z&free_to=2040-01-03T10:00:00Z', 'free_to', 'end_not_after_start'],
  ['free_from=2040-01-03T10:00:00Z&free_to=2040-01-07T10:00:00Z', 'free_to', 'too_long'],
])('"%s" is refused at %s as %s', async (query, field, code) => {
  expect((await getPeriod(query)).fields).toMatchObject({ [field]: { code } });
});
