import type { CvDraft } from '@onhand/core/contract/cv-document';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/features/own-cv/loading-state';
import { useOwnCv } from '@/features/own-cv/use-own-cv';
import { Screen } from '@/ui/screen';

import { ReviewScreen } from './review-screen';
import { SourceScreen } from './source-screen';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation('documents');
  const { cv, error } = useOwnCv();
  const [draft, setDraft] = useState<CvDraft>();

  if (cv && draft) return <ReviewScreen cv={cv} draft={draft} />;
  if (cv) return <SourceScreen cv={cv} onDraft={setDraft} />;
  return (
    <Screen title={t('import.title')} backFallback="/my-cv">
      <LoadingState error={error} />
    </Screen>
  );
}
