import type { ReactNode } from 'react';

import { ErrorState } from '@/ui/error-state';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';

import { refreshOwnCv } from './queries';

/** What a seeker's screen shows without data: skeletons, or `error` once the request has failed. */
export function LoadingState({ error }: { error: Error | null }): ReactNode {
  if (error) return <ErrorState error={error} onRetry={() => void refreshOwnCv()} />;
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-24" />
      <Skeleton className="h-32" />
      <Skeleton className="h-32" />
    </SkeletonGroup>
  );
}
