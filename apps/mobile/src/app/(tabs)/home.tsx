import type { ReactNode } from 'react';

import { HomeScreen } from '@/deferred-screens/screens';
import { usePreloadEditor } from '@/deferred-screens/use-preload-editor';
import { RequireUser } from '@/lib/navigation/require-user';

export default function HomeRoute(): ReactNode {
  usePreloadEditor();
  return (
    <RequireUser role="seeker">
      <HomeScreen />
    </RequireUser>
  );
}
