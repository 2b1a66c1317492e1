import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/i18n/error-messages';

import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CloudAlert} title={t('loadFailed')} message={getErrorMessage(error)}>
      <Button variant="soft" icon={RotateCw} label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}
