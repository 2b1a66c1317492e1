import type { ReactNode } from 'react';

import { MyCvScreen } from '@/features/cv-editor/my-cv-screen';
import { RequireUser } from '@/lib/navigation/require-user';

export default function MyCvRoute(): ReactNode {
  return (
    <RequireUser role="seeker">
      <MyCvScreen />
    </RequireUser>
  );
}
