import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/ui/banner';

/** Precedes the first message of an unverified business. */
export function SafetyNote(): ReactNode {
  const { t } = useTranslation('trust');
  return (
    <View className="px-4 py-2">
      <Banner icon={ShieldAlert} title={t('safety.title')} message={t('safety.message')} />
    </View>
  );
}
