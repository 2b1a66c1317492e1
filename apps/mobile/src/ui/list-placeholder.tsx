import type { ReactNode } from 'react';

import { ErrorState } from './error-state';
import { Skeleton, SkeletonGroup } from './skeleton';

interface ListPlaceholderProps {
  error: Error | null;
  onRetry: () => void;
}

/** Stands in for a list of cards that has no data yet: skeletons, or else `error`. */
export function ListPlaceholder({ error, onRetry }: ListPlaceholderProps): ReactNode {
  if (error) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <SkeletonGroup className="gap-3 px-4">
      <Skeleton className="h-40" />
      <Skeleton className="h-40" />
    </SkeletonGroup>
  );
}
