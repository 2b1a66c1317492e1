import type { Report } from '@onhand/core/contract/report';
import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { callApi } from '@/lib/api/call-api';
import { formatTimeAgo, joinDetails } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Card } from '@/ui/card';
import { ScrollableEmptyState } from '@/ui/empty-state';
import { QueryPlaceholder } from '@/ui/query-placeholder';
import { Screen } from '@/ui/screen';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

function ReportCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation('trust');
  const { kind, reason, details, outcome } = report;
  const time = formatTimeAgo(report.created_at, useLocale());
  return (
    <Card className="my-1 gap-2">
      <View>
        <Text variant="bodyStrong">{t(`report.reasons.${reason}`)}</Text>
        <Text variant="small" color="muted">
          {joinDetails([t(`reports.kinds.${kind}`), time])}
        </Text>
      </View>
      {details ? <Text variant="small">{details}</Text> : null}
      <View className="flex-row">
        <Tag
          label={t(`reports.outcomes.${outcome ?? 'pending'}`)}
          tone={outcome && outcome !== 'dismissed' ? 'brand' : 'neutral'}
        />
      </View>
    </Card>
  );
}

function ReportList(): ReactNode {
  const { t } = useTranslation('trust', { keyPrefix: 'reports' });
  const reportsQuery = useQuery({
    queryKey: ['reports'],
    queryFn: ({ signal }) => callApi('GET /me/reports', { signal }),
    staleTime: 0,
  });
  const reports = reportsQuery.data?.items;

  if (!reports) return <QueryPlaceholder query={reportsQuery} />;
  if (reports.length === 0) {
    return <ScrollableEmptyState icon={Flag} title={t('emptyTitle')} message={t('emptyMessage')} />;
  }
  return (
    <FlashList
      tabIndex={0}
      data={reports}
      keyExtractor={(report) => report.id}
      renderItem={({ item }) => <ReportCard report={item} />}
    />
  );
}

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation('trust');
  return (
    <Screen title={t('reports.title')} backFallback="/settings" isScrollable={false}>
      <View className="flex-1 px-4">
        <ReportList />
      </View>
    </Screen>
  );
}
