import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

/** Replaces the whole app after a render error, so it relies on no provider. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();

  function restartApp(): void {
    // A browser fetches a route's script again only on reload, such as after a new release.
    if (Platform.OS === 'web') window.location.reload();
    else void retry();
  }

  return (
    <View role="main" className="flex-1 bg-background">
      <EmptyState icon={TriangleAlert} title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('retry')} onPress={restartApp} />
      </EmptyState>
    </View>
  );
}
