import type { ReactNode } from 'react';
import { View } from 'react-native';

/**
 * In a browser `Animated` renders on every frame. That restarts each transition and Suspense retry,
 * so a slow device would take seconds to show a screen.
 */
export function Pulse({ children }: { children: ReactNode }): ReactNode {
  return <View className="web:motion-safe:animate-pulse">{children}</View>;
}
