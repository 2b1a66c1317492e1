import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

export interface StepTexts {
  title: string;
  heading: string;
  message: string;
}

interface StepLayoutProps extends StepTexts {
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  title,
  heading,
  message,
  footer,
  children,
}: StepLayoutProps): ReactNode {
  return (
    <Screen title={title} backFallback="/" width="narrow" footer={footer}>
      <View className="gap-2 py-2">
        <Text variant="title" headingLevel={2}>
          {heading}
        </Text>
        <Text color="muted">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}
