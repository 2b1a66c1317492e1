import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { SECOND_MS } from '../../src/durations';
import { applyEntries } from '../../src/outbox/entries';
import { Outbox } from '../../src/outbox/outbox';

const CONFLICT = { error: { status: 409, code: 'revision_conflict' } };

let storedEntries;
let sender;
let outbox: Outbox;

function createCv(motivation: string, revision: number) {
  return { motivation, revisions: { motivation: revision } };
}

async function saveMotivation(motivation: string, baseCv = createCv('Original', 1)) {
  await outbox.enqueueEdit({ section: 'motivation', content: { motivation }, baseCv });
  await vi.advanceTimersByTimeAsync(0);
}

function getLastSentBody() {
  return sender.saveSection.mock.lastCall[1];
}

beforeEach(() => {
  vi.useFakeTimers();
  storedEntries = {};
  sender = { saveSection: vi.fn().mockRejectedValue(new Error('No response')), fetchCv: vi.fn() };
  outbox = new Outbox({
    storage: {
      readEntry: async (section) => storedEntries[section] ?? null,
      writeEntry: async (entry) => void (storedEntries[entry.section] = entry),
      removeEntry: async (section) => void delete storedEntries[section],
    },
    sender,
    clock: {
      getTimeMs: () => Date.now(),
      startTimer(callback, delayMs) {
        const timer = setTimeout(callback, delayMs);
        return () => clearTimeout(timer);
      },
    },
    onEntriesChange: () => {},
    onSaved: () => {},
    onRejected: () => {},
  });
});

afterEach(() => vi.useRealTimers());

test('retries after 1, 2 and 4 seconds', async () => {
  await saveMotivation('A');
  await vi.advanceTimersByTimeAsync(7 * SECOND_MS);
  expect(sender.saveSection).toHaveBeenCalledTimes(4);
});

test('a flush does not shorten Retry-After', async () => {
  const error = { status: 429, code: 'rate_limited', retryAfterSeconds: 30 };
  sender.saveSection.mockResolvedValueOnce({ error });
  await saveMotivation('A');
  await outbox.flushEntries();
  await vi.advanceTimersByTimeAsync(29 * SECOND_MS);
  expect(sender.saveSection).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(SECOND_MS);
  expect(sender.saveSection).toHaveBeenCalledTimes(2);
});

test('a 401 keeps the entry pending and schedules no retry', async () => {
  sender.saveSection.mockResolvedValue({ error: { status: 401, code: 'unauthenticated' } });
  await saveMotivation('A');
  expect(storedEntries.motivation.state).toEqual({ status: 'pending' });
  expect(vi.getTimerCount()).toBe(0);
});

test('a confirmation does not remove a newer edit', async () => {
  let resolveSave;
  sender.saveSection.mockReturnValueOnce(new Promise((resolve) => (resolveSave = resolve)));
  await saveMotivation('A');
  await saveMotivation('B');
  resolveSave({ cv: createCv('A', 2) });
  await vi.advanceTimersByTimeAsync(0);
  expect(storedEntries.motivation.content).toEqual({ motivation: 'B' });
});

test('an edit after a lost response is resent with the revision of the earlier edit', async () => {
  await saveMotivation('A');
  sender.saveSection.mockResolvedValueOnce(CONFLICT);
  sender.fetchCv.mockResolvedValue({ cv: createCv('A', 2) });
  await saveMotivation('B');
  expect(getLastSentBody()).toEqual({ motivation: 'B', base_revision: 2 });
});

test('an edit on top of an unsynced one keeps its base revision after a refetch', async () => {
  await saveMotivation('A');
  await saveMotivation('B', applyEntries(createCv('From another device', 5), storedEntries));
  expect(getLastSentBody()).toEqual({ motivation: 'B', base_revision: 1 });
});

test('a conflicting entry is not resent', async () => {
  sender.saveSection.mockResolvedValue(CONFLICT);
  sender.fetchCv.mockResolvedValue({ cv: createCv('From another device', 2) });
  await saveMotivation('A');
  await outbox.flushEntries();
  expect(sender.saveSection).toHaveBeenCalledTimes(1);
});

test('a form that stayed open saves with the revision that its previous save reached', async () => {
  await saveMotivation('A');
  sender.saveSection.mockResolvedValueOnce(CONFLICT);
  sender.fetchCv.mockResolvedValue({ cv: createCv('A', 2) });
  await saveMotivation('B');
  await saveMotivation('C');
  expect(getLastSentBody()).toEqual({ motivation: 'C', base_revision: 2 });
});

test('a stopped outbox sends nothing', async () => {
  await saveMotivation('A');
  outbox.stopSending();
  await outbox.flushEntries();
  expect(sender.saveSection).toHaveBeenCalledTimes(1);
});
