import { expect } from 'vitest';
import { createConversation, createRecruiter, sendText } from '../support/chat';
import type { TestServer } from '../support/test-server';

/** Checks that a hidden candidate's URL serves only the recruiter whom they answered. */
export function createHiddenCandidateCase(getUrl: (candidateId: string) => string) {
  return async (server: TestServer) => {
    const { recruiter, seeker, id } = await createConversation(server);
    const otherRecruiter = await createRecruiter(server);
    await sendText(seeker, id);
    await seeker.put('/me/availability', { is_available: false });
    expect((await recruiter.get(getUrl(seeker.id))).status).toBe(200);
    expect((await otherRecruiter.get(getUrl(seeker.id))).status).toBe(404);
  };
}
