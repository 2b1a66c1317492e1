import { applyEntries } from '@onhand/core/outbox/entries';
import { Outbox } from '@onhand/core/outbox/outbox';
import { createSerialQueue } from '@onhand/core/outbox/serial-queue';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type Account, signIn } from '../support/accounts';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

const ERRORS_BY_FAULT = {
  unauthenticated: { status: 401, code: 'unauthenticated' },
  rateLimited: { status: 429, code: 'rate_limited' },
  unavailable: { status: 503, code: 'service_unavailable' },
};

// Few distinct texts, so that an edit often returns to an earlier version.
const text = fc.constantFrom('A', 'B', 'C', 'D');
const edit = fc.oneof(
  text.map((motivation) => ({ section: 'motivation', content: { motivation } })),
  text.map((title) => ({
    section: 'education',
    content: {
      education: [{ year: 2024, title, school: 'CFA', id: '00000000-0000-4000-8000-000000000001' }],
    },
  })),
);
const fault = fc.constantFrom(
  'none',
  'lostRequest',
  'lostResponse',
  'lostResponse',
  ...Object.keys(ERRORS_BY_FAULT),
);
const step = fc.record({
  tabIndex: fc.nat(1),
  edit,
  nextAction: fc.constantFrom('continue', 'flush', 'restart'),
});

/** Two tabs that share a storage. Each request consumes the next of `faults`. */
function createDevice(account: Account, initialCv, faults: string[]) {
  const storedEntries = {};
  // Requests arrive in the order sent, so that a seed always gives the same run.
  const deliverRequest = createSerialQueue();
  let cachedCv = initialCv;
  let timeMs = 0;

  async function applyFault(sendRequest) {
    const nextFault = faults.shift() ?? 'none';
    if (nextFault in ERRORS_BY_FAULT) return { error: ERRORS_BY_FAULT[nextFault] };
    if (nextFault === 'lostRequest') throw new Error('The request was lost.');
    const { status, body } = await deliverRequest(sendRequest);
    if (nextFault === 'lostResponse') throw new Error('The response was lost.');
    return status === 200 ? { cv: body } : { error: { status, ...body } };
  }

  function openTab() {
    return new Outbox({
      storage: {
        readEntry: async (section) => structuredClone(storedEntries[section] ?? null),
        writeEntry: async (entry) => void (storedEntries[entry.section] = structuredClone(entry)),
        removeEntry: async (section) => void delete storedEntries[section],
      },
      sender: {
        saveSection: (section, body) => applyFault(() => account.put(`/me/cv/${section}`, body)),
        fetchCv: () => applyFault(() => account.get('/me/cv')),
      },
      clock: { getTimeMs: () => ++timeMs, startTimer: () => () => {} },
      onEntriesChange: () => {},
      onSaved: (cv) => (cachedCv = cv),
      onRejected: () => {},
    });
  }

  const tabs = [openTab(), openTab()];
  return {
    tabs,
    storedEntries,
    getDisplayedCv: () => applyEntries(cachedCv, storedEntries),
    /** Requests in flight still reach the server, but their responses are dropped. */
    restartTab(tabIndex: number) {
      tabs[tabIndex].stopSending();
      tabs[tabIndex] = openTab();
    },
  };
}

test('the last edit reaches the server through any failures, lost responses and restarts', async () => {
  const account = await signIn(server, 'seeker');
  const steps = fc.array(step, { minLength: 2, maxLength: 8 });

  await fc.assert(
    fc.asyncProperty(steps, fc.array(fault, { maxLength: 16 }), async (steps, faults) => {
      const remainingFaults = [...faults];
      const device = createDevice(account, (await account.get('/me/cv')).body, remainingFaults);
      const expectedContent = {};

      for (const { tabIndex, edit, nextAction } of steps) {
        await device.tabs[tabIndex].enqueueEdit({ ...edit, baseCv: device.getDisplayedCv() });
        Object.assign(expectedContent, edit.content);
        if (nextAction === 'flush') await device.tabs[tabIndex].flushEntries();
        if (nextAction === 'restart') device.restartTab(tabIndex);
      }
      remainingFaults.length = 0;
      for (const tab of device.tabs) await tab.flushEntries();

      expect(device.storedEntries).toEqual({});
      expect((await account.get('/me/cv')).body).toMatchObject(expectedContent);
    }),
    { seed: 20270108, numRuns: 40 },
  );
});
