import { useQuery } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CvBody } from '@/features/cv-detail/cv-body';
import { LoadingState } from '@/features/own-cv/loading-state';
import { useOwnCv } from '@/features/own-cv/use-own-cv';
import { Banner } from '@/ui/banner';
import { Screen } from '@/ui/screen';

import { cvPreviewQuery } from './queries';

export function CvPreviewScreen(): ReactNode {
  const { t } = useTranslation('insights', { keyPrefix: 'preview' });
  const { data: preview, error } = useQuery(cvPreviewQuery);
  const { cv } = useOwnCv();

  return (
    <Screen title={t('title')} backFallback="/my-cv">
      {cv && (
        <Banner
          icon={cv.is_visible ? Eye : EyeOff}
          message={t(cv.is_visible ? 'visible' : 'hidden')}
        />
      )}
      {preview ? (
        <CvBody cv={{ ...preview, first_name: preview.first_name || t('missingName') }} />
      ) : (
        <LoadingState error={error} />
      )}
    </Screen>
  );
}
