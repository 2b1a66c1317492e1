import type { RefusedState } from '@onhand/core/outbox/entries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFieldErrorMessage } from '@/lib/i18n/error-messages';
import { Banner } from '@/ui/banner';

interface RefusalBannerProps {
  refusal: RefusedState;
  onDiscard: () => void;
}

/** Shows why the server refused the form's draft. */
export function RefusalBanner({ refusal, onDiscard }: RefusalBannerProps): ReactNode {
  const { t } = useTranslation(['editor', 'errors']);
  const fieldMessages = new Set(Object.values(refusal.fields ?? {}).map(getFieldErrorMessage));
  return (
    <Banner
      tone="danger"
      title={t('sync.refusedTitle')}
      message={[...fieldMessages].join(' ') || t(`errors:api.${refusal.code}`)}
      action={{ label: t('sync.discardDraft'), onPress: onDiscard }}
    />
  );
}
