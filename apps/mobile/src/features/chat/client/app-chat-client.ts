import { callApi } from '@/lib/api/call-api';
import { serverEvents } from '@/lib/events/server-events';

import { createLiveChatClient } from './live-chat-client';

export const chatClient = createLiveChatClient({ callApi, events: serverEvents });
