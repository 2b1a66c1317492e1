import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View className="w-full max-w-dialog grow justify-center gap-2 self-center px-4 py-10">
      <View className="mb-2 h-16 w-16 items-center justify-center self-center rounded-card bg-brand-soft">
        <Icon icon={icon} size={28} color="brand" />
      </View>
      <Text variant="heading" headingLevel={2} className="text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {children ? <View className="mt-3 max-w-full gap-2 self-center">{children}</View> : null}
    </View>
  );
}

/** For a screen that does not scroll by itself: large text or landscape can overflow it. */
export function ScrollableEmptyState(props: EmptyStateProps): ReactNode {
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState {...props} />
    </ScrollView>
  );
}
