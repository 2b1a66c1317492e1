// Browsers resize or pan the viewport for the keyboard (`interactive-widget` in index.html).
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { KeyboardScrollLayoutProps } from './keyboard-types';

export function KeyboardProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function KeyboardAvoidingLayout({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-1">{children}</View>;
}

export const KeyboardStickyLayout = View;

export function KeyboardScrollLayout({
  footer,
  ...scrollProps
}: KeyboardScrollLayoutProps): ReactNode {
  return (
    <>
      {/* `tabIndex` lets the arrow keys scroll a page that has no control. */}
      <ScrollView
        tabIndex={0}
        className="!-outline-offset-2"
        contentContainerClassName="grow"
        {...scrollProps}
      />
      {footer}
    </>
  );
}
