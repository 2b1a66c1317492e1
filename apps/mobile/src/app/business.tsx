import type { ReactNode } from 'react';

import { BusinessScreen } from '@/deferred-screens/screens';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { RequireUser } from '@/lib/navigation/require-user';

export default function BusinessRoute(): ReactNode {
  return (
    <RequireUser role="recruiter">
      <BusinessScreen onSaved={() => navigateBack('/settings')} />
    </RequireUser>
  );
}
