import { clsx } from 'clsx';
import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { navigateBack } from '@/lib/navigation/navigate-back';

import { IconButton } from './button';
import { Text } from './text';

export interface ScreenHeaderProps {
  title: string;
  /** Replaces the visible title; `null` shows none. */
  titleContent?: ReactNode;
  /** Adds a back button, which opens this address when there is no history. */
  backFallback?: Href;
  headerActions?: ReactNode;
}

export function ScreenHeader({
  title,
  titleContent,
  backFallback,
  headerActions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const hasBackButton = backFallback !== undefined;
  const defaultTitle = (
    <Text
      variant={hasBackButton ? 'heading' : 'title'}
      headingLevel={1}
      maxFontSizeMultiplier={1.5}
    >
      {title}
    </Text>
  );

  return (
    <View
      className={clsx('flex-row items-center gap-1 px-4 pb-2', hasBackButton ? 'pt-3' : 'pt-5')}
    >
      {hasBackButton && (
        <IconButton
          icon={ArrowLeft}
          label={t('back')}
          onPress={() => navigateBack(backFallback)}
          className="-ml-2.5"
        />
      )}
      <View className="min-h-11 flex-1 justify-center">
        {titleContent === undefined ? defaultTitle : titleContent}
      </View>
      {headerActions}
    </View>
  );
}
