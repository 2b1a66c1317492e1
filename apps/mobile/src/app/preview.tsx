import type { ReactNode } from 'react';

import { CvPreviewScreen } from '@/features/insights/cv-preview-screen';
import { RequireUser } from '@/lib/navigation/require-user';

export default function CvPreviewRoute(): ReactNode {
  return (
    <RequireUser role="seeker">
      <CvPreviewScreen />
    </RequireUser>
  );
}
