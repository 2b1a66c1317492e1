import type { ReactNode } from 'react';

import { ErrorState } from './error-state';
import { Skeleton, SkeletonGroup } from './skeleton';

interface QueryPlaceholderProps {
  query: { error: Error | null; refetch: () => Promise<unknown> };
}

/** What a screen shows while `query` has no data: a skeleton, or the error with a retry button. */
export function QueryPlaceholder({ query }: QueryPlaceholderProps): ReactNode {
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-24" />
      <Skeleton className="h-24" />
      <Skeleton className="h-24" />
    </SkeletonGroup>
  );
}
