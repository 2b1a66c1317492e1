import type { ReactNode } from 'react';

import { MyCvScreen } from '@/deferred-screens/screens';
import { usePreloadEditor } from '@/deferred-screens/use-preload-editor';
import { RequireUser } from '@/lib/navigation/require-user';

export default function MyCvRoute(): ReactNode {
  usePreloadEditor();
  return (
    <RequireUser role="seeker">
      <MyCvScreen />
    </RequireUser>
  );
}
