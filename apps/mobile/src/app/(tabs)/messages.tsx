import type { ReactNode } from 'react';

import { ConversationsScreen } from '@/deferred-screens/screens';
import { RequireUser } from '@/lib/navigation/require-user';

export default function MessagesRoute(): ReactNode {
  return (
    <RequireUser>
      <ConversationsScreen />
    </RequireUser>
  );
}
