export { createLiveChatClient } from '../../apps/mobile/src/features/chat/client/live-chat-client';
export { buildApiUrl } from '../../apps/mobile/src/lib/api/api-url';
export { EventSocket } from '../../apps/mobile/src/lib/events/event-socket';
export { createEventEmitter } from '../../apps/mobile/src/lib/events/server-events';
export { CHAT_CLIENT_CASES } from '../../apps/mobile/test/support/chat-client-cases';
