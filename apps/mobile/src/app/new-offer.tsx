import type { ReactNode } from 'react';

import { NewOfferScreen, RequireBusiness } from '@/deferred-screens/screens';
import { RequireUser } from '@/lib/navigation/require-user';

export default function NewOfferRoute(): ReactNode {
  return (
    <RequireUser role="recruiter">
      <RequireBusiness>
        <NewOfferScreen />
      </RequireBusiness>
    </RequireUser>
  );
}
