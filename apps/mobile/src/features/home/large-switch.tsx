import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { useReducedMotion } from '@/ui/use-reduced-motion';

const THUMB_TRAVEL = 32;
const SLIDE_DURATION_MS = 160;

function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const targetOffset = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(targetOffset));

  useEffect(() => {
    Animated.timing(translateX, {
      toValue: targetOffset,
      duration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [isMotionReduced, targetOffset, translateX]);

  return (
    <View
      className={clsx('w-[76px] items-start rounded-full p-1', isOn ? 'bg-on-hero' : 'bg-muted')}
    >
      <Animated.View style={{ transform: [{ translateX }] }}>
        <View
          className={clsx(
            'h-9 w-9 items-center justify-center rounded-full',
            isOn ? 'bg-hero' : 'bg-surface',
          )}
        >
          <Icon icon={isOn ? Check : EyeOff} color={isOn ? 'on-hero' : 'muted'} />
        </View>
      </Animated.View>
    </View>
  );
}

interface LargeSwitchProps {
  title: string;
  subtitle: string;
  isOn: boolean;
  onPress: () => void;
}

/** A panel that is one switch: green when on, plain when off. */
export function LargeSwitch({ title, subtitle, isOn, onPress }: LargeSwitchProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={onPress}
      className={clsx(
        'flex-row flex-wrap items-center gap-3 rounded-card border p-5',
        isOn ? 'border-hero bg-hero' : 'border-line bg-surface',
      )}
    >
      <View className="shrink grow basis-[9rem]">
        <Text variant="subtitle" color={isOn ? 'on-hero' : 'ink'}>
          {title}
        </Text>
        <Text variant="small" color={isOn ? 'on-hero' : 'muted'}>
          {subtitle}
        </Text>
      </View>
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}
