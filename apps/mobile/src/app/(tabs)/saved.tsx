import type { ReactNode } from 'react';

import { SavedScreen } from '@/deferred-screens/screens';
import { RequireUser } from '@/lib/navigation/require-user';

export default function SavedRoute(): ReactNode {
  return (
    <RequireUser role="recruiter">
      <SavedScreen />
    </RequireUser>
  );
}
