import type { OwnCv } from '@onhand/core/contract/own-cv';
import { hasRequiredSections } from '@onhand/core/cv/visibility';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';

import { ExceptionControls } from '@/features/availability/exception-controls';
import { uploadPendingPhoto } from '@/features/cv-photo/upload-photo';
import { PushPrompt } from '@/features/notifications/push-prompt';
import { LoadingState } from '@/features/own-cv/loading-state';
import { openSection } from '@/features/own-cv/open-section';
import { refreshOwnCv } from '@/features/own-cv/queries';
import { useOwnCv } from '@/features/own-cv/use-own-cv';
import { useRefreshOnFocus } from '@/features/own-cv/use-refresh-on-focus';
import { XpCard } from '@/features/own-cv/xp-card';
import { Avatar } from '@/ui/avatar';
import { Screen } from '@/ui/screen';
import { Touchable } from '@/ui/touchable';

import { AvailabilitySwitch } from './availability-switch';
import { GetListedCard } from './get-listed-card';
import { InsightsSection } from './insights-section';
import { NextStepsSection } from './next-steps-section';
import { RankSection } from './rank-section';
import { StreakLine } from './streak-line';
import { SyncBanners } from './sync-banners';

function IdentityButton({ cv }: { cv: OwnCv }): ReactNode {
  const { t } = useTranslation('home');
  return (
    <Touchable
      aria-label={t('editIdentity')}
      onPress={() => openSection('identity')}
      className="rounded-full"
    >
      <Avatar isRound size={44} name={cv.first_name} photoUrl={cv.photo_url} />
    </Touchable>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const { cv, entries, error } = useOwnCv();
  const refresh = useMutation({ mutationFn: refreshOwnCv });
  useRefreshOnFocus();
  // Home is the first screen after Android has ended the app during a photo pick.
  useEffect(() => void uploadPendingPhoto(), []);

  return (
    <Screen
      title={cv?.first_name ? t('greeting', { name: cv.first_name }) : t('greetingWithoutName')}
      headerActions={cv?.first_name ? <IdentityButton cv={cv} /> : null}
      refreshControl={
        <RefreshControl refreshing={refresh.isPending} onRefresh={() => refresh.mutate()} />
      }
    >
      <SyncBanners entries={entries} />
      {cv ? (
        <>
          <View className="gap-3">
            <GetListedCard cv={cv} />
            <AvailabilitySwitch cv={cv} />
            {hasRequiredSections(cv) && <ExceptionControls isAvailable={cv.is_available} />}
            {cv.is_visible && <PushPrompt />}
            <XpCard cv={cv}>
              <StreakLine streak={cv.streak} />
            </XpCard>
          </View>
          <RankSection />
          {hasRequiredSections(cv) && <NextStepsSection entries={entries} />}
          <InsightsSection />
        </>
      ) : (
        <LoadingState error={error} />
      )}
    </Screen>
  );
}
