import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For a step inside a screen: Android's back button calls `onBack` instead of closing the screen. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  const isActive = useIsFocused() && isEnabled && Platform.OS !== 'web';
  const handleBackPress = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
