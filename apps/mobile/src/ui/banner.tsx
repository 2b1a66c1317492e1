import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, title, tone = 'neutral', icon, action }: BannerProps): ReactNode {
  const { backgroundClass, color } = TONES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      className={clsx('flex-row gap-2.5 rounded-control px-3.5 py-3', backgroundClass)}
    >
      <Icon icon={icon ?? (isAlert ? CircleAlert : Info)} color={color} />
      <View className="flex-1">
        {title ? (
          <Text variant="smallStrong" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" color={color}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} className="-mb-3 justify-center self-start">
            <Text variant="smallStrong" color={color} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
