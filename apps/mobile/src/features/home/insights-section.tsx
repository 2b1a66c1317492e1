import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { cvViewsQuery } from '@/features/insights/queries';
import { ListGroup, ListRow } from '@/ui/list';
import { Section } from '@/ui/section';

export function InsightsSection(): ReactNode {
  const { t } = useTranslation('insights');
  const { data: views } = useQuery(cvViewsQuery);
  return (
    <Section title={t('title')}>
      <ListGroup>
        <ListRow
          icon={ChartColumn}
          title={t('link')}
          subtitle={views && t('views.summary', { count: views.totalCount })}
          onPress={() => router.navigate('/visibility')}
        />
        <ListRow
          icon={Trophy}
          title={t('ranking.title')}
          onPress={() => router.navigate('/ranking-rules')}
        />
      </ListGroup>
    </Section>
  );
}
