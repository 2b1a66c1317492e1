import type { PhoneReveal } from '@onhand/core/contract/insight';
import { useQuery } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/features/own-cv/loading-state';
import { openSection } from '@/features/own-cv/open-section';
import { PreviewRow } from '@/features/own-cv/preview-row';
import { formatTimeAgo, joinDetails } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListGroup, ListRow } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

import { cvViewsQuery, phoneRevealsQuery } from './queries';
import { ViewsChart } from './views-chart';

function PhoneRevealsSection({ reveals }: { reveals: readonly PhoneReveal[] }): ReactNode {
  const { t } = useTranslation('insights', { keyPrefix: 'reveals' });
  const locale = useLocale();

  const renderRow = (reveal: PhoneReveal): ReactNode => (
    <ListRow
      key={reveal.recruiter_id}
      icon={reveal.is_verified ? BadgeCheck : Store}
      title={reveal.company_name ?? t('unnamed')}
      subtitle={joinDetails([
        reveal.is_verified ? t('verified') : undefined,
        formatTimeAgo(reveal.revealed_at, locale),
      ])}
    />
  );

  return (
    <Section title={t('title')}>
      {reveals.length > 0 ? (
        <ListGroup>{reveals.map(renderRow)}</ListGroup>
      ) : (
        <Text color="muted">{t('empty')}</Text>
      )}
      <Button variant="ghost" label={t('settings')} onPress={() => openSection('identity')} />
    </Section>
  );
}

export function VisibilityScreen(): ReactNode {
  const { t } = useTranslation('insights');
  const { data: views, error: viewsError } = useQuery(cvViewsQuery);
  const { data: reveals, error: revealsError } = useQuery(phoneRevealsQuery);

  return (
    <Screen title={t('title')} backFallback="/home">
      {views && reveals ? (
        <>
          <Card className="gap-3">
            <Text variant="subtitle" headingLevel={2}>
              {t('views.summary', { count: views.totalCount })}
            </Text>
            <ViewsChart days={views.days} />
            <Text variant="small" color="muted">
              {t('views.note')}
            </Text>
          </Card>
          <ListGroup>
            <PreviewRow />
          </ListGroup>
          <PhoneRevealsSection reveals={reveals} />
        </>
      ) : (
        <LoadingState error={viewsError ?? revealsError} />
      )}
    </Screen>
  );
}
