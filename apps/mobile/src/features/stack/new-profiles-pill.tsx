import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { useAnnouncement } from '@/ui/use-announcement';

interface NewProfilesPillProps {
  count: number;
  onPress: () => void;
}

/** Floats over the list, so its arrival moves no card. It is hidden when `count` is 0. */
export function NewProfilesPill({ count, onPress }: NewProfilesPillProps): ReactNode {
  const { t } = useTranslation('stack');
  const label = count > 0 ? t('newProfiles', { count }) : undefined;
  useAnnouncement(label);

  return (
    <View role="status" className="absolute top-2 self-center">
      {label !== undefined && (
        <Touchable
          onPress={onPress}
          className="flex-row items-center gap-1.5 rounded-full bg-brand px-4"
        >
          <Icon icon={ArrowUp} size={16} color="on-brand" />
          <Text variant="smallStrong" color="on-brand">
            {label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
