import { useEffect, useState, type ReactNode } from 'react';
import { Animated } from 'react-native';

import { useReducedMotion } from './use-reduced-motion';

const PULSE_DURATION_MS = 1400;

export function Pulse({ children }: { children: ReactNode }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return;
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1] });
  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}
