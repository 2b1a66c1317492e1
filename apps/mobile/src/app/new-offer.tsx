import type { ReactNode } from 'react';

import { RequireBusiness } from '@/features/contact/business-screen';
import { NewOfferScreen } from '@/features/offers/form/new-offer-screen';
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
