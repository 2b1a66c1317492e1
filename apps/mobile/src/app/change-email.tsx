import type { ReactNode } from 'react';

import { ChangeEmailScreen } from '@/features/auth/change-email-screen';
import { RequireUser } from '@/lib/navigation/require-user';

export default function ChangeEmailRoute(): ReactNode {
  return (
    <RequireUser>
      <ChangeEmailScreen />
    </RequireUser>
  );
}
