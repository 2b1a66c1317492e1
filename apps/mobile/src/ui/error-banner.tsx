import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isTransientError } from '@/lib/api/errors';
import { getErrorMessage } from '@/lib/i18n/error-messages';

import { Banner } from './banner';

interface ErrorBannerProps {
  error: unknown;
  /** Offered only when the connection or the server failed. */
  onRetry: () => void;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  const action = isTransientError(error) ? { label: t('retry'), onPress: onRetry } : undefined;
  return <Banner tone="danger" message={getErrorMessage(error)} action={action} />;
}
