import { randomUUID } from 'node:crypto';

import { chat } from '../support/in-memory-chat';
import { recruiter, seeker } from '../support/users';
import { CHAT_CLIENT_CASES } from '../support/chat-client-cases';

test.each(Object.entries(CHAT_CLIENT_CASES))('in-memory ChatClient: %s', (_name, runTest) =>
  runTest({
    recruiter: chat.createClient(recruiter),
    otherRecruiter: chat.createClient({ id: randomUUID(), role: 'recruiter' }),
    seeker: chat.createClient(seeker),
    seekerId: seeker.id,
  }),
);
