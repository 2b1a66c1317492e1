import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';

import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';

import { loadCityCatalog } from './use-city-catalog';

/** Resolves to null when permission is denied. The position never leaves the device. */
async function locateCityId(): Promise<number | null> {
  const Location = await import('expo-location');
  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) return null;
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
  const catalog = await loadCityCatalog();
  return catalog.findNearestCity(coords).id;
}

export function NearMeButton({ onLocate }: { onLocate: (cityId: number) => void }): ReactNode {
  const { t } = useTranslation(['catalog', 'common']);
  const location = useMutation({ mutationFn: locateCityId });
  const settingsAction = {
    label: t('common:openSettings'),
    onPress: () => void Linking.openSettings(),
  };

  function requestLocation(): void {
    // A callback given to `mutate` is skipped after unmount, so it never replaces a later choice.
    location.mutate(undefined, {
      onSuccess(cityId) {
        if (cityId !== null) onLocate(cityId);
      },
    });
  }

  return (
    <View className="gap-2 py-1">
      <Button
        variant="soft"
        icon={LocateFixed}
        label={t('nearMe.label')}
        isLoading={location.isPending}
        onPress={requestLocation}
      />
      {location.data === null && (
        <Banner
          message={t('nearMe.denied')}
          action={Platform.OS === 'web' ? undefined : settingsAction}
        />
      )}
      {location.isError && <Banner tone="danger" message={t('nearMe.failed')} />}
    </View>
  );
}
