import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '@/ui/use-is-wide';

import { TabBar } from './tab-bar';
import type { TabBadgeCounts } from './tabs';

/** Removes the inset that the tab bar already covers. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const coveredInset = useIsWide() ? { left: 0 } : { bottom: 0 };
  return (
    <SafeAreaInsetsContext value={{ ...insets, ...coveredInset }}>
      {/* A browser keeps visited tabs behind the open one, where the Tab key would reach them. */}
      <View className={isFocused ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>
    </SafeAreaInsetsContext>
  );
}

export function TabNavigator({ badgeCounts = {} }: { badgeCounts?: TabBadgeCounts }): ReactNode {
  const isWide = useIsWide();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} badgeCounts={badgeCounts} />}
    />
  );
}
