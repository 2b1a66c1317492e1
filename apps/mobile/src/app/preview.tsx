import type { ReactNode } from 'react';

import { CvPreviewScreen } from '@/deferred-screens/screens';
import { RequireUser } from '@/lib/navigation/require-user';

export default function CvPreviewRoute(): ReactNode {
  return (
    <RequireUser role="seeker">
      <CvPreviewScreen />
    </RequireUser>
  );
}
