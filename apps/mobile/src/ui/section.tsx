import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface SectionHeadingProps {
  title: string;
  trailing?: ReactNode;
}

function SectionHeading({ title, trailing }: SectionHeadingProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="heading" headingLevel={2} className="flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

export function Section({
  children,
  ...headingProps
}: SectionHeadingProps & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}
