import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { create } from 'zustand';

/** The total height of the focused screen's bottom bars, including the tab bar. */
export const useBottomBarsHeight = create<number>(() => 0);

/** Holds controls that are fixed at the bottom of a screen. Toasts appear above it. */
export function BottomBar(viewProps: Omit<ViewProps, 'onLayout'>): ReactNode {
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      useBottomBarsHeight.setState((totalHeight) => totalHeight + height);
      return () => useBottomBarsHeight.setState((totalHeight) => totalHeight - height);
    }, [height]),
  );

  return (
    <View
      {...viewProps}
      onLayout={(event) => setHeight(Math.round(event.nativeEvent.layout.height))}
    />
  );
}
