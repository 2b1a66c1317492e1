import { useState, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { KeyboardScrollLayoutProps } from './keyboard-types';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Space kept below the caret, enough for the field's padding and its error. */
const CARET_MARGIN = 56;

/** Fills its parent, and shrinks to the area above the keyboard. */
export function KeyboardAvoidingLayout({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      // The keyboard covers the bottom inset, which the content already pads.
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** A view at the bottom of the window, which rises with the keyboard. */
export function KeyboardStickyLayout(viewProps: ViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: insets.bottom }} {...viewProps} />;
}

/** Keeps `footer` above the keyboard, and scrolls the focused field above `footer`. */
export function KeyboardScrollLayout({
  footer,
  ...scrollProps
}: KeyboardScrollLayoutProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
        {...scrollProps}
      />
      <KeyboardStickyLayout onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
        {footer}
      </KeyboardStickyLayout>
    </>
  );
}
