import { randomUUID } from 'node:crypto';
import { VILLEURBANNE } from '@onhand/core/testing/catalog-ids';
import { runTransaction } from '../../src/db/transaction';
import { bookPeriod } from '../../src/features/availability/bookings';
import type { Account } from '../support/accounts';
import type { TestServer } from '../support/test-server';

/** 3.2, 18.5 and 49.8 km from Lyon. */
export { VILLEURBANNE };
export const GIVORS = 3015902;
export const SAINT_ETIENNE = 2980291;
export const FORT_DE_FRANCE = 3570675;

export const EXCEPTIONS_URL = '/me/availability/exceptions';

export function createSlot(weekday: number, start_time: string, end_time: string) {
  return { id: randomUUID(), weekday, start_time, end_time, ends_next_day: end_time <= start_time };
}

export function addException(seeker: Account, exception: object, id: string = randomUUID()) {
  return seeker.put(`${EXCEPTIONS_URL}/${id}`, exception);
}

export function addBooking(server: TestServer, seeker: Account, start: string, end: string) {
  const period = { startsAt: new Date(start), endsAt: new Date(end) };
  return runTransaction(server.services, (context) => bookPeriod(context, seeker.id, period));
}
