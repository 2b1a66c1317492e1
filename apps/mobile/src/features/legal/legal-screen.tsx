import type { LegalDocumentName } from '@onhand/core/contract/legal';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { callApi } from '@/lib/api/call-api';
import { useLocale } from '@/lib/i18n/locale';
import { QueryPlaceholder } from '@/ui/query-placeholder';
import { Screen } from '@/ui/screen';

import { LegalBlock } from './legal-block';

export function LegalScreen({ documentName }: { documentName: LegalDocumentName }): ReactNode {
  const { t } = useTranslation('legal');
  const locale = useLocale();
  const documentQuery = useQuery({
    queryKey: ['legal', documentName, locale],
    queryFn: ({ signal }) =>
      callApi('GET /legal/:document', {
        params: { document: documentName },
        query: { locale },
        signal,
      }),
  });

  return (
    <Screen title={t(`titles.${documentName}`)} backFallback="/settings">
      {documentQuery.data ? (
        <View className="gap-2.5">
          {documentQuery.data.blocks.map((block, index) => (
            <LegalBlock key={index} block={block} />
          ))}
        </View>
      ) : (
        <QueryPlaceholder query={documentQuery} />
      )}
    </Screen>
  );
}
