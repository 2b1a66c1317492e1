import type { OwnCv } from '@onhand/core/contract/own-cv';
import type { CvSection } from '@onhand/core/cv/content';
import type { OutboxEntry } from '@onhand/core/outbox/entries';
import type {
  CvResponse,
  OutboxClock,
  OutboxSender,
  OutboxStorage,
} from '@onhand/core/outbox/ports';

import { callApi } from '@/lib/api/call-api';
import { ApiError } from '@/lib/api/errors';
import { getUser } from '@/lib/session/session-store';
import { createStoredValue, getAccountStorageKey, type StoredValue } from '@/lib/storage';

export function getOutboxKeyPrefix(userId: string): string {
  return getAccountStorageKey(userId, 'outbox:');
}

export function createOutboxStorage(userId: string): OutboxStorage {
  const getStoredEntry = (section: CvSection): StoredValue<OutboxEntry> =>
    createStoredValue(getOutboxKeyPrefix(userId) + section);
  return {
    readEntry: (section) => getStoredEntry(section).read(),
    writeEntry: (entry) => getStoredEntry(entry.section).write(entry),
    removeEntry: (section) => getStoredEntry(section).remove(),
  };
}

export function createOutboxSender(userId: string): OutboxSender {
  async function requestCv(sendRequest: () => Promise<OwnCv>): Promise<CvResponse> {
    // The credentials are those of the current session, which may be another account's by now.
    if (getUser()?.id !== userId) return { error: new ApiError('unauthenticated') };
    try {
      return { cv: await sendRequest() };
    } catch (error) {
      if (error instanceof ApiError) return { error };
      throw error;
    }
  }

  return {
    saveSection: (section, body) => requestCv(() => callApi(`PUT /me/cv/${section}`, { body })),
    fetchCv: () => requestCv(() => callApi('GET /me/cv')),
  };
}

export const systemClock: OutboxClock = {
  getTimeMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
