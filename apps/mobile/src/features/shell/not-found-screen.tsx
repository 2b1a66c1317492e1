import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { resetNavigation } from '@/lib/navigation/reset-navigation';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isHeaderHidden title={t('notFound.title')}>
      <EmptyState icon={Compass} title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('notFound.action')} onPress={() => resetNavigation('/')} />
      </EmptyState>
    </Screen>
  );
}
