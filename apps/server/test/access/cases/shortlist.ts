import { expect } from 'vitest';
import { type Account, createVisibleSeeker } from '../../support/accounts';
import { createRecruiter } from '../../support/chat';
import type { TestServer } from '../../support/test-server';
import type { OtherUserCases } from '../other-user-cases';

function createCase(callEndpoint: (account: Account, url: string) => Promise<unknown>) {
  return async (server: TestServer) => {
    const owner = await createRecruiter(server);
    const url = `/me/shortlist/${(await createVisibleSeeker(server)).id}`;
    await owner.put(url, { note: 'Punctual' });
    await callEndpoint(await createRecruiter(server), url);
    expect((await owner.get('/me/shortlist')).body.items).toMatchObject([{ note: 'Punctual' }]);
  };
}

export default {
  saveShortlistEntry: createCase((account, url) => account.put(url, { note: 'Late' })),
  deleteShortlistEntry: createCase((account, url) => account.delete(url)),
} satisfies OtherUserCases;
