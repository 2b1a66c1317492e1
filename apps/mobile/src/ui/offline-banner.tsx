import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/lib/connectivity';

import { Icon } from './icon';
import { Text } from './text';

/** Renders nothing while the app is online. It goes below the content, which then stays in place. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View
      accessible
      role="status"
      className="flex-row flex-wrap items-center justify-center gap-x-1.5 bg-ink px-4 py-1.5"
    >
      <Icon icon={CloudOff} size={14} color="surface" />
      <Text variant="captionStrong" color="surface" maxFontSizeMultiplier={1.3}>
        {t('offline.title')}
      </Text>
      <Text variant="caption" color="surface" maxFontSizeMultiplier={1.3} className="text-center">
        {t('offline.message')}
      </Text>
    </View>
  );
}
