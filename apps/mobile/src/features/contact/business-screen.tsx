import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/ui/error-state';
import { Screen } from '@/ui/screen';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';

import { BusinessForm } from './business-form';
import { recruiterProfileQuery } from './recruiter-profile';

export function BusinessScreen({ onSaved }: { onSaved?: () => void }): ReactNode {
  const { t } = useTranslation('contact');
  const { data: profile, error, refetch } = useQuery(recruiterProfileQuery);

  if (profile !== undefined) return <BusinessForm profile={profile} onSaved={onSaved} />;
  return (
    <Screen title={t('business.title')} backFallback="/settings" width="narrow">
      {error ? (
        <ErrorState error={error} onRetry={() => void refetch()} />
      ) : (
        <SkeletonGroup className="gap-6 pt-4">
          <Skeleton className="h-12" />
          <Skeleton className="h-24" />
          <Skeleton className="h-12" />
        </SkeletonGroup>
      )}
    </Screen>
  );
}

/** Shows the Recruiter Profile in place of `children` until it has been saved. */
export function RequireBusiness({ children }: { children: ReactNode }): ReactNode {
  const { data: profile } = useQuery(recruiterProfileQuery);
  return profile ? children : <BusinessScreen />;
}
