import type { CvDraft } from '@onhand/core/contract/cv-document';
import type { OwnCv } from '@onhand/core/contract/own-cv';
import { useMutation } from '@tanstack/react-query';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveGuard } from '@/lib/form/use-leave-guard';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ErrorBanner } from '@/ui/error-banner';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { showErrorToast } from '@/ui/toast';

import { listChangedSections, mergeDraft } from './merge-draft';
import { pickDocument, readDraft } from './read-draft';

interface SourceScreenProps {
  cv: OwnCv;
  /** Called only with a draft that would change `cv`. */
  onDraft: (draft: CvDraft) => void;
}

export function SourceScreen({ cv, onDraft }: SourceScreenProps): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'import' });
  const [pastedText, setPastedText] = useState('');
  const hasText = pastedText.trim() !== '';
  useLeaveGuard(hasText);
  const importMutation = useMutation({
    mutationFn: ({ file }: { source: 'file' | 'text'; file: Blob }) => readDraft(file),
    onSuccess(draft) {
      if (listChangedSections(cv, mergeDraft(cv, draft)).length > 0) onDraft(draft);
    },
  });
  const pendingSource = importMutation.isPending ? importMutation.variables.source : undefined;

  async function readFile(): Promise<void> {
    const file = await pickDocument();
    if (file) importMutation.mutate({ source: 'file', file });
  }

  const footer = (
    <>
      {importMutation.isError && (
        <ErrorBanner
          error={importMutation.error}
          onRetry={() => importMutation.mutate(importMutation.variables)}
        />
      )}
      {importMutation.isSuccess && <Banner message={t('nothingNew')} />}
      <Button
        label={t('readText')}
        isLoading={pendingSource === 'text'}
        isDisabled={!hasText || pendingSource === 'file'}
        onPress={() => importMutation.mutate({ source: 'text', file: new Blob([pastedText]) })}
      />
    </>
  );

  return (
    <Screen width="narrow" title={t('title')} backFallback="/my-cv" footer={footer}>
      <Card className="gap-2">
        <Text variant="subtitle" headingLevel={2}>
          {t('heading')}
        </Text>
        <Text color="muted">{t('description')}</Text>
        <Button
          variant={hasText ? 'soft' : 'primary'}
          icon={FileUp}
          label={t('chooseFile')}
          isLoading={pendingSource === 'file'}
          isDisabled={pendingSource === 'text'}
          onPress={() => void readFile().catch(showErrorToast)}
          className="mt-2"
        />
        <Text variant="small" color="muted" className="text-center">
          {t('formats')}
        </Text>
      </Card>
      <TextField
        multiline
        label={t('pasteLabel')}
        value={pastedText}
        onChangeText={setPastedText}
      />
    </Screen>
  );
}
