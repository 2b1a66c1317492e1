import { setTimeout } from 'node:timers/promises';
import { expect } from 'vitest';
import type { UserPair } from './user-pair';

// These keep each account under its limits of messages a minute and acceptances an hour.
const ROUND_INTERVAL_MS = 1500;
const MAX_ROUND_COUNT = 400;
const ROUNDS_PER_BOOKING = 3;
const MAX_BOOKING_COUNT = 28;

export type Traffic = ReturnType<typeof startTraffic>;

/** Keeps every pair saving, messaging, browsing and booking, each with one request at a time. */
export function startTraffic(pairs: UserPair[]) {
  let isStopped = false;
  const errors: unknown[] = [];

  async function runRounds(pair: UserPair, pairIndex: number) {
    await setTimeout((ROUND_INTERVAL_MS * pairIndex) / pairs.length);
    for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT && !isStopped; roundIndex++) {
      const isBookingRound = (roundIndex + pairIndex) % ROUNDS_PER_BOOKING === 0;
      if (isBookingRound && pair.confirmed.acceptedOfferIds.length < MAX_BOOKING_COUNT) {
        await pair.bookShift();
      }
      await pair.saveMotivation();
      await pair.browseStack();
      await pair.sendMessage();
      await setTimeout(ROUND_INTERVAL_MS);
    }
  }

  const completion = Promise.all(
    pairs.map((pair, index) =>
      runRounds(pair, index).catch((error: unknown) => errors.push(error)),
    ),
  );

  return {
    /** Resolves once every pair has completed another round. */
    async waitForProgress() {
      const initialCounts = pairs.map(({ confirmed }) => confirmed.messageTexts.length);
      const hasProgressed = ({ confirmed }: UserPair, index: number) =>
        confirmed.messageTexts.length !== initialCounts[index];
      await expect.poll(() => errors.length > 0 || pairs.every(hasProgressed)).toBe(true);
      expect(errors).toEqual([]);
    },
    async stop() {
      isStopped = true;
      await completion;
      expect(errors).toEqual([]);
    },
  };
}
