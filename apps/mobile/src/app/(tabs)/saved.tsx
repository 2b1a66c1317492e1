import type { ReactNode } from 'react';

import { SavedScreen } from '@/features/saved/saved-screen';
import { RequireUser } from '@/lib/navigation/require-user';

export default function SavedRoute(): ReactNode {
  return (
    <RequireUser role="recruiter">
      <SavedScreen />
    </RequireUser>
  );
}
