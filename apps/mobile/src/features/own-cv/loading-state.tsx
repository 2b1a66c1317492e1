import type { ReactNode } from 'react';

import { QueryPlaceholder } from '@/ui/query-placeholder';

import { refreshOwnCv } from './queries';

/** The placeholder of a seeker's screen. Its retry button refetches all of the CV's queries. */
export function LoadingState({ error }: { error: Error | null }): ReactNode {
  return <QueryPlaceholder query={{ error, refetch: refreshOwnCv }} />;
}
