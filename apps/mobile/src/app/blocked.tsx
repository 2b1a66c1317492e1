import type { ReactNode } from 'react';

import { BlockedUsersScreen } from '@/deferred-screens/screens';
import { RequireUser } from '@/lib/navigation/require-user';

export default function BlockedUsersRoute(): ReactNode {
  return (
    <RequireUser>
      <BlockedUsersScreen />
    </RequireUser>
  );
}
