import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/ui/list';

import { recruiterProfileQuery } from './recruiter-profile';

export function BusinessSection(): ReactNode {
  const { t } = useTranslation('contact');
  const { data: profile } = useQuery(recruiterProfileQuery);
  return (
    <ListGroup>
      <ListRow
        icon={Store}
        title={t('business.title')}
        subtitle={profile?.company_name ?? t('business.hint')}
        onPress={() => router.navigate('/business')}
      />
    </ListGroup>
  );
}
