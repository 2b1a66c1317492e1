import type { ReactNode } from 'react';

import { BlockedUsersScreen } from '@/features/chat/blocks/blocked-users-screen';
import { RequireUser } from '@/lib/navigation/require-user';

export default function BlockedUsersRoute(): ReactNode {
  return (
    <RequireUser>
      <BlockedUsersScreen />
    </RequireUser>
  );
}
