import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/lib/connectivity';

import { Banner } from './banner';

/** Renders nothing while the app is online. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Banner icon={CloudOff} title={t('offline.title')} message={t('offline.message')} />;
}
