import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import type { Offer } from '@onhand/core/contract/offer';
import type { OwnCv } from '@onhand/core/contract/own-cv';
import { addMilliseconds, HOUR_MS } from '@onhand/core/durations';
import { type Account, LYON, WAITER } from '../../support/accounts';
import { ResponseError } from '../../support/api-client';
import { startConversation } from '../../support/chat';
import type { Deployment } from './deployment';

export const STACK_PATH = `/stack?activity_id=${WAITER}&city_id=${LYON}`;

const IMAGE_FILE_URL = new URL('../../../docs/images/welcome.png', import.meta.url);
const MAX_ATTEMPT_COUNT = 300;
const RETRY_DELAY_MS = 300;
/** Any other error status, 500 included, is a defect. */
const TEMPORARY_STATUSES = [502, 503, 504];

export type UserPair = Awaited<ReturnType<typeof createUserPair>>;

/** Repeats a request until the server confirms it, as the app does. */
async function sendUntilConfirmed<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await sendRequest();
    } catch (error) {
      const isFinal = error instanceof ResponseError && !TEMPORARY_STATUSES.includes(error.status);
      if (isFinal || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await setTimeout(RETRY_DELAY_MS);
    }
  }
}

export async function uploadPhoto(seeker: Account): Promise<OwnCv> {
  const bytes = await readFile(IMAGE_FILE_URL);
  return seeker.put<OwnCv>('/me/photo', new Blob([new Uint8Array(bytes)]));
}

/** Creates a recruiter and a seeker, whose actions record each write that the server confirms. */
export async function createUserPair(deployment: Deployment) {
  const { id: conversationId, recruiter, seeker } = await startConversation(deployment, []);
  await seeker.put('/me/device', { push_token: `ExpoPushToken[${seeker.id}]` });
  const { photo_url } = await uploadPhoto(seeker);
  const messagesPath = `/conversations/${conversationId}/messages`;
  const confirmed = {
    motivations: [] as string[],
    messageTexts: [] as string[],
    acceptedOfferIds: [] as string[],
    photoUrl: photo_url,
  };

  /** The length alternates around the 100 characters that earn XP, so each save changes the rank. */
  async function saveMotivation() {
    const revision = confirmed.motivations.length;
    const motivation = `Revision ${revision}`.padEnd(revision % 2 === 0 ? 120 : 20, '.');
    const body = { motivation, base_revision: revision };
    await sendUntilConfirmed(() => seeker.put('/me/cv/motivation', body));
    confirmed.motivations.push(motivation);
  }

  async function sendMessage() {
    const body = { client_id: randomUUID(), text: `Message ${confirmed.messageTexts.length}` };
    await sendUntilConfirmed(() => recruiter.post(messagesPath, body));
    confirmed.messageTexts.push(body.text);
  }

  async function bookShift() {
    const startsAt = addMilliseconds(
      new Date(),
      2 * HOUR_MS * (confirmed.acceptedOfferIds.length + 1),
    );
    const body = {
      client_id: randomUUID(),
      activity_id: WAITER,
      city_id: LYON,
      starts_at: startsAt,
      ends_at: addMilliseconds(startsAt, HOUR_MS),
      hourly_rate: 14.5,
      address: '12 rue Mercière, Lyon',
      places: 1,
      candidate_ids: [seeker.id],
    };
    const offer = await sendUntilConfirmed(() => recruiter.post<Offer>('/offers', body));
    await sendUntilConfirmed(() => seeker.post(`/offers/${offer.id}/accept`));
    confirmed.acceptedOfferIds.push(offer.id);
  }

  const browseStack = () => sendUntilConfirmed(() => recruiter.get(STACK_PATH));

  return {
    recruiter,
    seeker,
    messagesPath,
    confirmed,
    saveMotivation,
    sendMessage,
    bookShift,
    browseStack,
  };
}
