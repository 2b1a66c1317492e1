import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from './bottom-bar';
import { DocumentTitle } from './document-title';
import { KeyboardAvoidingLayout, KeyboardScrollLayout } from './keyboard';
import { OfflineBanner } from './offline-banner';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useIsWide } from './use-is-wide';

const WIDTH_CLASSES = { narrow: 'max-w-dialog', readable: 'max-w-readable', full: 'max-w-full' };

interface ScreenProps extends ScreenHeaderProps, Pick<ScrollViewProps, 'refreshControl'> {
  isHeaderHidden?: boolean;
  /** For a screen beside another, which keeps the `main` landmark and the document title. */
  isPane?: boolean;
  /** With `false`, `children` fill the screen and provide their own padding and scrolling. */
  isScrollable?: boolean;
  /** `narrow` is for a short form: on wide screens its footer directly follows the content. */
  width?: keyof typeof WIDTH_CLASSES;
  /** The main action, fixed above the keyboard and the home indicator. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  isHeaderHidden = false,
  isPane = false,
  isScrollable = true,
  width = 'readable',
  footer,
  refreshControl,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFooterInline = useIsWide() && isScrollable && width === 'narrow';
  const hasFixedFooter = Boolean(footer) && !isFooterInline;
  const columnClasses = clsx('w-full self-center', WIDTH_CLASSES[width]);

  const bottomBar = (
    <BottomBar
      className={hasFixedFooter ? 'bg-surface' : 'bg-transparent'}
      style={{ paddingBottom: insets.bottom }}
    >
      {!isPane && <OfflineBanner />}
      {hasFixedFooter && (
        <View className="border-t border-line">
          <View className={clsx(columnClasses, 'gap-2 px-4 py-3')}>{footer}</View>
        </View>
      )}
    </BottomBar>
  );

  return (
    <View
      role={isPane ? 'region' : 'main'}
      aria-label={isPane ? headerProps.title : undefined}
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {!isPane && <DocumentTitle title={headerProps.title} />}
      {!isHeaderHidden && (
        <View className={clsx(columnClasses, isFooterInline && 'mt-20')}>
          <ScreenHeader {...headerProps} />
        </View>
      )}
      {isScrollable ? (
        <KeyboardScrollLayout footer={bottomBar} refreshControl={refreshControl}>
          <View className={clsx(columnClasses, 'grow gap-4 px-4 pb-6 pt-1')}>
            {children}
            {isFooterInline && <View className="gap-2">{footer}</View>}
          </View>
        </KeyboardScrollLayout>
      ) : (
        <KeyboardAvoidingLayout>
          <View className={clsx(columnClasses, 'flex-1')}>{children}</View>
          {bottomBar}
        </KeyboardAvoidingLayout>
      )}
    </View>
  );
}
