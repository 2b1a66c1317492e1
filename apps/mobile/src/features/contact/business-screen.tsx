import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '@/ui/query-placeholder';
import { Screen } from '@/ui/screen';

import { BusinessForm } from './business-form';
import { recruiterProfileQuery } from './recruiter-profile';

export function BusinessScreen({ onSaved }: { onSaved?: () => void }): ReactNode {
  const { t } = useTranslation('contact');
  const profileQuery = useQuery(recruiterProfileQuery);
  const profile = profileQuery.data;

  if (profile !== undefined) return <BusinessForm profile={profile} onSaved={onSaved} />;
  return (
    <Screen title={t('business.title')} backFallback="/settings" width="narrow">
      <QueryPlaceholder query={profileQuery} />
    </Screen>
  );
}

/** Shows the Recruiter Profile in place of `children` until it has been saved. */
export function RequireBusiness({ children }: { children: ReactNode }): ReactNode {
  const { data: profile } = useQuery(recruiterProfileQuery);
  return profile ? children : <BusinessScreen />;
}
