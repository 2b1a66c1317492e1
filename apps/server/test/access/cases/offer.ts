import { expect } from 'vitest';
import { type Account, createVisibleSeeker } from '../../support/accounts';
import { createRecruiter } from '../../support/chat';
import { createAcceptedOffer } from '../../support/offers';
import type { TestServer } from '../../support/test-server';
import type { OtherUserCases } from '../other-user-cases';

type EndpointCall = (
  account: Account,
  url: string,
  seekerId: string,
) => Promise<{ status: number }>;

function createCase(callEndpoint: EndpointCall) {
  return async (server: TestServer) => {
    const { recruiter, seeker, url } = await createAcceptedOffer(server, 1, { places: 2 });
    const { body: offer } = await recruiter.get(url);
    for (const otherUser of [await createRecruiter(server), await createVisibleSeeker(server)]) {
      expect((await callEndpoint(otherUser, url, seeker.id)).status).toBeOneOf([403, 404]);
    }
    expect((await recruiter.get(url)).body).toEqual(offer);
  };
}

export default {
  getOffer: createCase((account, url) => account.get(url)),
  getCalendarFile: createCase((account, url) => account.get(`${url}/calendar`)),
  acceptOffer: createCase((account, url) => account.post(`${url}/accept`)),
  declineOffer: createCase((account, url) => account.post(`${url}/decline`)),
  confirmOwnShift: createCase((account, url) => account.post(`${url}/confirm`)),
  cancelOffer: createCase((account, url) => account.post(`${url}/cancel`)),
  inviteCandidates: createCase((account, url, id) =>
    account.post(`${url}/invitees`, { candidate_ids: [id] }),
  ),
  cancelInvitation: createCase((account, url, id) => account.post(`${url}/invitees/${id}/cancel`)),
  confirmInviteeShift: createCase((account, url, id) =>
    account.post(`${url}/invitees/${id}/confirm`),
  ),
} satisfies OtherUserCases;
