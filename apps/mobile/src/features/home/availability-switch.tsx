import { IDLE_DAYS, type OwnCv } from '@onhand/core/contract/own-cv';
import { noop, useMutation, useQuery } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshOwnCv, serverCvQuery, storeServerCv } from '@/features/own-cv/queries';
import { listMissingRequiredSections } from '@/features/own-cv/required-sections';
import { callApi } from '@/lib/api/call-api';
import { useIsOnline } from '@/lib/connectivity';
import { getErrorMessage } from '@/lib/i18n/error-messages';
import { Banner } from '@/ui/banner';

import { LargeSwitch } from './large-switch';

/** Never queued: a switch shown as off while recruiters still see the CV would mislead. */
export function AvailabilitySwitch({ cv }: { cv: OwnCv }): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const isOnline = useIsOnline();
  const { data: serverCv = cv } = useQuery(serverCvQuery);
  const mutation = useMutation({
    mutationFn: (is_available: boolean) =>
      callApi('PUT /me/availability', { body: { is_available } }),
    onSuccess: storeServerCv,
    // The request may have been applied even though its response was lost.
    onError: () => void refreshOwnCv(),
  });
  const isOn = mutation.isPending && isOnline ? mutation.variables : cv.is_available;
  const hasFailed = mutation.isError && mutation.variables !== cv.is_available;

  function toggleAvailability(): void {
    if (mutation.isPending) return;
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(noop);
    mutation.mutate(!cv.is_available);
  }

  function getSubtitle(): string {
    if (mutation.isPending) return t('availability.updating');
    if (!cv.is_available) return t('availability.hidden');
    if (cv.is_visible) {
      const count = serverCv.activity_ids.length * serverCv.city_ids.length;
      return t('availability.visible', { count });
    }
    const missingItems = listMissingRequiredSections(cv).map((section) => t(`missing.${section}`));
    if (missingItems.length === 0) return t('availability.unsynced');
    return t('availability.incomplete', { missingItems: missingItems.join(', ') });
  }

  return (
    <>
      <LargeSwitch
        title={t(isOn ? 'availability.on' : 'availability.off')}
        subtitle={getSubtitle()}
        isOn={isOn}
        onPress={toggleAvailability}
      />
      {cv.is_off_for_idleness && !isOn && (
        <Banner
          tone="brand"
          title={t('idle.title')}
          message={t('idle.message', { dayCount: IDLE_DAYS.switchOff })}
          action={{ label: t('idle.action'), onPress: toggleAvailability }}
        />
      )}
      {hasFailed && (
        <Banner
          tone="danger"
          title={t(cv.is_visible ? 'availability.stillVisible' : 'availability.stillHidden')}
          message={getErrorMessage(mutation.error)}
          action={{ label: t('common:retry'), onPress: toggleAvailability }}
        />
      )}
    </>
  );
}
