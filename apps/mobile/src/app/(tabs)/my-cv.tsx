import type { ReactNode } from 'react';

import { MyCvScreen } from '@/features/cv-editor/editor-exports';
import { usePreloadEditor } from '@/features/cv-editor/use-preload-editor';
import { RequireUser } from '@/lib/navigation/require-user';

export default function MyCvRoute(): ReactNode {
  usePreloadEditor();
  return (
    <RequireUser role="seeker">
      <MyCvScreen />
    </RequireUser>
  );
}
