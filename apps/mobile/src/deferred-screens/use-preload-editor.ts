import { noop } from '@tanstack/react-query';
import { useEffect } from 'react';

/** In a browser each route is a separate download, and the forms must also open offline. */
export function usePreloadEditor(): void {
  useEffect(() => {
    import('@/app/edit/[section]').catch(noop);
  }, []);
}
