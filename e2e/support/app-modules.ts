import { createRequire } from 'node:module';

// Playwright compiles the app's package as CommonJS, whose named exports `import` cannot see.
const require = createRequire(import.meta.url);

export const { createLiveChatClient } =
  require('../../apps/mobile/src/features/chat/client/live-chat-client') as typeof import('../../apps/mobile/src/features/chat/client/live-chat-client');
export const { buildApiUrl } =
  require('../../apps/mobile/src/lib/api/api-url') as typeof import('../../apps/mobile/src/lib/api/api-url');
export const { EventSocket } =
  require('../../apps/mobile/src/lib/events/event-socket') as typeof import('../../apps/mobile/src/lib/events/event-socket');
export const { CHAT_CLIENT_SUITE } =
  require('../../apps/mobile/test/chat/chat-client-suite') as typeof import('../../apps/mobile/test/chat/chat-client-suite');
