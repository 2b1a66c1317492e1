import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { type Account, createVisibleSeeker } from '../../support/accounts';
import type { TestServer } from '../../support/test-server';
import type { OtherUserCases } from '../other-user-cases';

const LIST_URL = '/me/availability/exceptions';
const EXCEPTION = { kind: 'blocked', date: '2040-01-05' };

function createCase(callEndpoint: (account: Account, url: string) => Promise<unknown>) {
  return async (server: TestServer) => {
    const owner = await createVisibleSeeker(server);
    const url = `${LIST_URL}/${randomUUID()}`;
    await owner.put(url, EXCEPTION);
    await callEndpoint(await createVisibleSeeker(server), url);
    expect((await owner.get(LIST_URL)).body.items).toMatchObject([EXCEPTION]);
  };
}

export default {
  saveException: createCase((account, url) => account.put(url, { ...EXCEPTION, kind: 'free' })),
  deleteException: createCase((account, url) => account.delete(url)),
} satisfies OtherUserCases;
