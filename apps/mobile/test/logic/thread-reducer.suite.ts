import type { Message } from '@onhand/core/contract/chat';
import fc from 'fast-check';

import {
  getLastContiguousSeq,
  getMessageKey,
  reduceThread,
  type ThreadAction,
  type ThreadState,
} from '@/features/chat/thread/thread-reducer';

const EMPTY_THREAD: ThreadState = { messages: [], pendingMessages: [] };

// Both senders use the same client ids, which the server allows.
const SERVER_MESSAGES = Array.from({ length: 10 }, (_, index): Message => ({
  conversation_id: 'hire-1-2',
  seq: index + 1,
  client_id: `client-${Math.floor(index / 2)}`,
  sender_role: index % 2 === 0 ? 'recruiter' : 'seeker',
  kind: 'text',
  text: `Message ${index + 1}`,
  created_at: '2027-01-08T15:00:00.000Z',
}));

const ownMessage = fc.constantFrom(
  ...SERVER_MESSAGES.filter(({ sender_role }) => sender_role === 'seeker'),
);
const anyAction = fc.oneof(
  fc
    .shuffledSubarray(SERVER_MESSAGES, { maxLength: 3 })
    .map((messages): ThreadAction => ({ type: 'received', messages })),
  ownMessage.map(({ client_id, sender_role, text, created_at }): ThreadAction => ({
    type: 'queued',
    pendingMessages: [{ client_id, sender_role, text, created_at, status: 'sending' }],
  })),
  ownMessage.map(({ client_id }): ThreadAction => ({ type: 'failed', clientId: client_id })),
);

function checkProperty(assertState: (state: ThreadState, actions: ThreadAction[]) => void) {
  fc.assert(
    fc.property(fc.array(anyAction, { maxLength: 25, size: 'max' }), (actions) =>
      assertState(actions.reduce(reduceThread, EMPTY_THREAD), actions),
    ),
    { seed: 1, numRuns: 300 },
  );
}

function listAddedKeys(action: ThreadAction) {
  if (action.type === 'received') return action.messages.map(getMessageKey);
  return action.type === 'queued' ? action.pendingMessages.map(getMessageKey) : [];
}

test('every message that was received or queued appears exactly once', () => {
  checkProperty(({ messages, pendingMessages }, actions) => {
    const expectedKeys = [...new Set(actions.flatMap(listAddedKeys))];
    expect([...messages, ...pendingMessages].map(getMessageKey).sort()).toEqual(
      expectedKeys.sort(),
    );
  });
});

test('one catch-up after the last contiguous seq restores the order of the server', () => {
  checkProperty((state) => {
    const firstSeq = state.messages[0]?.seq ?? 1;
    const messages = SERVER_MESSAGES.slice(getLastContiguousSeq(state.messages));
    const caughtUpState = reduceThread(state, { type: 'received', messages });
    expect(caughtUpState.messages).toEqual(SERVER_MESSAGES.slice(firstSeq - 1));
  });
});
