import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUser } from '@/lib/session/session-store';
import { useLatestCallback } from '@/lib/use-latest-callback';
import { BottomBar } from '@/ui/bottom-bar';
import { Logo } from '@/ui/logo';
import { useIsWide } from '@/ui/use-is-wide';

import { TabButton } from './tab-button';
import { TABS_BY_AUDIENCE, type TabBadgeCounts, type TabName } from './tabs';

interface TabBarProps extends BottomTabBarProps {
  badgeCounts: TabBadgeCounts;
}

/** A bottom bar on phones, and a side rail on wide screens. */
export function TabBar({ state, navigation, insets, badgeCounts }: TabBarProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const audience = useUser()?.role ?? 'visitor';

  const openTab = useLatestCallback((name: TabName) => {
    const route = state.routes.find((tabRoute) => tabRoute.name === name);
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(name, route?.params);
  });

  const tabList = (
    <View role="tablist" className={isWide ? 'w-56 gap-1 px-3' : 'flex-row px-1'}>
      {TABS_BY_AUDIENCE[audience].map((name) => (
        <TabButton
          key={name}
          name={name}
          isSelected={state.routes[state.index]?.name === name}
          badgeCount={badgeCounts[name] ?? 0}
          onPress={openTab}
        />
      ))}
    </View>
  );

  const Frame = isWide ? View : BottomBar;
  return (
    <Frame
      role="navigation"
      aria-label={t('tabs.label')}
      className={isWide ? 'border-r border-line bg-surface' : 'border-t border-line bg-surface'}
      style={[
        { paddingBottom: insets.bottom, paddingLeft: insets.left },
        isWide ? { paddingTop: insets.top } : { paddingRight: insets.right },
      ]}
    >
      {isWide && (
        <View className="px-6 py-7">
          <Logo />
        </View>
      )}
      {tabList}
    </Frame>
  );
}
