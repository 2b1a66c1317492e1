/** A Monday, 10:00 in Paris. In the future, so that no queued job is due by PostgreSQL's clock. */
const START_TIME = '2040-01-02T09:00:00.000Z';

export function createTestClock() {
  let currentMs = Date.parse(START_TIME);
  return {
    now: () => new Date(currentMs),
    advanceTime(milliseconds: number) {
      currentMs += milliseconds;
    },
    setTime(isoTime = START_TIME) {
      currentMs = Date.parse(isoTime);
    },
  };
}
