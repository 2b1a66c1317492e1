import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

interface StepLayoutProps {
  heading: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({ heading, message, footer, children }: StepLayoutProps): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <Screen title={t('title')} backFallback="/" width="narrow" footer={footer}>
      <View className="gap-2 py-2">
        <Text variant="title" headingLevel={2} maxFontSizeMultiplier={1.5}>
          {heading}
        </Text>
        <Text color="muted">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}
