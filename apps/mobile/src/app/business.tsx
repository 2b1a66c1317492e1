import type { ReactNode } from 'react';

import { BusinessScreen } from '@/features/contact/business-screen';
import { RequireUser } from '@/lib/navigation/require-user';

export default function BusinessRoute(): ReactNode {
  return (
    <RequireUser role="recruiter">
      <BusinessScreen />
    </RequireUser>
  );
}
