import { clsx } from 'clsx';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';

import { useReducedMotion } from './use-reduced-motion';

const PULSE_DURATION_MS = 1400;

/** A grey block, sized by `className`, in the shape of content that is loading. */
export function Skeleton({ className }: { className: string }): ReactNode {
  return <View className={clsx('rounded-control bg-line', className)} />;
}

interface SkeletonGroupProps {
  className?: string;
  children: ReactNode;
}

/** Pulses the skeletons inside it, and exposes them as one "Loading" element. */
export function SkeletonGroup({ className, children }: SkeletonGroupProps): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return;
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1] });
  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={{ opacity }}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}
