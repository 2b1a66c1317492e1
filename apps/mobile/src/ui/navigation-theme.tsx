import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useColors } from './use-colors';

/** Gives navigators the app's background, which shows between screens during a transition. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { background } = useColors();
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      {children}
    </ThemeProvider>
  );
}
