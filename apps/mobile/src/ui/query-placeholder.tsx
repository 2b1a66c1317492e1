import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './error-state';
import { Skeleton, SkeletonGroup } from './skeleton';

/** What a screen shows while `query` has no data: a skeleton, or the error with a retry button. */
export function QueryPlaceholder({ query }: { query: UseQueryResult }): ReactNode {
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <SkeletonGroup className="gap-4">
      <Skeleton className="h-20" />
      <Skeleton className="h-36" />
    </SkeletonGroup>
  );
}
