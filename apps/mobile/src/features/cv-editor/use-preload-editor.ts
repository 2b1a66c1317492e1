import { noop } from '@tanstack/react-query';
import { useEffect } from 'react';

import { loadEditorChunk } from './editor-exports';

/** In a browser each route is a separate download, and the forms must also open offline. */
export function usePreloadEditor(): void {
  useEffect(() => {
    import('@/app/edit/[section]').catch(noop);
    loadEditorChunk().catch(noop);
  }, []);
}
