import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTimeAgo } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Text } from '@/ui/text';

interface AvailabilityStatusProps {
  isAvailable: boolean;
  lastActiveAt: string;
}

/** Has the same height in both states, so a live change moves nothing in a list. */
export function AvailabilityStatus({
  isAvailable,
  lastActiveAt,
}: AvailabilityStatusProps): ReactNode {
  const { t } = useTranslation('cvDetail');
  const locale = useLocale();
  return (
    <View>
      <View aria-hidden={!isAvailable} className={isAvailable ? 'opacity-100' : 'opacity-0'}>
        <Text variant="small" color="muted">
          <Text variant="smallStrong" color="brand">
            {`●\u00a0${t('available')}`}
          </Text>
          {` · ${t('lastActive', { timeAgo: formatTimeAgo(lastActiveAt, locale) })}`}
        </Text>
      </View>
      {!isAvailable && (
        <Text variant="smallStrong" color="danger" className="absolute">
          {t('noLongerAvailable')}
        </Text>
      )}
    </View>
  );
}
