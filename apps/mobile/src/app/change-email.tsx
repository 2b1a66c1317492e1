import type { ReactNode } from 'react';

import { ChangeEmailScreen } from '@/deferred-screens/screens';
import { RequireUser } from '@/lib/navigation/require-user';

export default function ChangeEmailRoute(): ReactNode {
  return (
    <RequireUser>
      <ChangeEmailScreen />
    </RequireUser>
  );
}
