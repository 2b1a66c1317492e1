import type { PublicCv } from '@onhand/core/contract/candidates';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveApiUrl } from '@/lib/api/api-url';
import { IconButton } from '@/ui/button';
import { showErrorToast } from '@/ui/toast';

import { shareLink } from './share-link';

export function ShareCvButton({ cv }: { cv: PublicCv }): ReactNode {
  const { t } = useTranslation('cvDetail');
  const title = t('shareTitle', { name: cv.first_name });
  // The web app is served from the API's origin.
  const url = resolveApiUrl(`/cv/${cv.id}`);
  return (
    <IconButton
      icon={Share}
      label={t('share')}
      onPress={() => void shareLink(title, url).catch(showErrorToast)}
    />
  );
}
