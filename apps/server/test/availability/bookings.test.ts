import { expect, test } from 'vitest';
import { runTransaction } from '../../src/db/transaction';
import { releaseBookings } from '../../src/features/availability/bookings';
import { addBooking, createSlot } from '../stack/search-fixtures';
import { createVisibleSeeker } from '../support/accounts';
import { listStackIds } from '../support/stack';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const START = '2040-01-02T20:00:00+01:00';
const END = '2040-01-02T22:00:00+01:00';

test('one of several concurrent overlapping bookings succeeds', async () => {
  const seeker = await createVisibleSeeker(server);
  const bookingIds = await Promise.all(
    Array.from({ length: 5 }, () => addBooking(server, seeker, START, END)),
  );
  expect(bookingIds.filter((id) => id !== null)).toHaveLength(1);
});

test('a booking may start when another ends', async () => {
  const seeker = await createVisibleSeeker(server);
  await addBooking(server, seeker, START, END);
  expect(await addBooking(server, seeker, END, '2040-01-02T23:00:00+01:00')).not.toBeNull();
});

test('booked hours leave the search until they are released', async () => {
  const seeker = await createVisibleSeeker(server, {
    slots: { slots: [createSlot(0, '19:00', '23:00')] },
  });
  const bookingId = await addBooking(server, seeker, START, END);
  expect(await listStackIds(server, 'when=tonight')).toEqual([]);

  await runTransaction(server.services, (context) => releaseBookings(context, [bookingId!]));
  expect(await listStackIds(server, 'when=tonight')).toEqual([seeker.id]);
});
