import { clsx } from 'clsx';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useResumeSignIn } from '@/features/auth/use-resume-sign-in';
import { getSignInHref } from '@/lib/navigation/sign-in-intent';
import { DocumentTitle } from '@/ui/document-title';
import { Logo } from '@/ui/logo';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/use-is-wide';

import { RoleChoice } from './role-choice';
import { StackIllustration } from './stack-illustration';

/** Below this width, the French headline needs a third line at display size. */
const DISPLAY_HEADLINE_MIN_WIDTH = 360;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation('welcome');
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  const phoneHeadlineVariant = width < DISPLAY_HEADLINE_MIN_WIDTH ? 'title' : 'display';
  useResumeSignIn();

  return (
    <ScrollView
      role="main"
      bounces={false}
      className="bg-background"
      contentContainerClassName="grow"
    >
      <DocumentTitle title={t('title')} />
      {isFocused && !isWide && <StatusBar style="light" />}
      <View
        className={clsx('grow', isWide && 'flex-row-reverse')}
        style={{
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <View
          className={clsx(
            'overflow-hidden bg-hero',
            isWide ? 'm-6 flex-1 rounded-sheet' : 'grow rounded-b-sheet pb-3',
          )}
          style={{ paddingTop: insets.top }}
        >
          {!isWide && (
            <View className="z-10 px-5 pt-5">
              <Logo isOnHero />
            </View>
          )}
          <StackIllustration />
        </View>

        <View
          className={clsx('items-center justify-center', isWide ? 'flex-1 py-10 pl-10' : 'p-4')}
        >
          <View className="w-full max-w-dialog gap-2.5">
            {isWide && <Logo />}
            <View className={isWide ? 'gap-4 py-7' : 'gap-2 px-1 py-2'}>
              <Text variant={isWide ? 'hero' : phoneHeadlineVariant} headingLevel={1}>
                {t('headline')}
              </Text>
              <Text color="muted">{t('tagline')}</Text>
            </View>
            <RoleChoice isPrimary role="recruiter" onPress={() => router.navigate('/search')} />
            <RoleChoice
              role="seeker"
              onPress={() => router.navigate(getSignInHref({ role: 'seeker' }))}
            />
          </View>
        </View>
      </View>
    </ScrollView>
  );
}
