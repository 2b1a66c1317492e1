import type { ReactNode } from 'react';

import { ConversationsScreen } from '@/features/chat/conversations/conversations-screen';
import { RequireUser } from '@/lib/navigation/require-user';

export default function MessagesRoute(): ReactNode {
  return (
    <RequireUser>
      <ConversationsScreen />
    </RequireUser>
  );
}
