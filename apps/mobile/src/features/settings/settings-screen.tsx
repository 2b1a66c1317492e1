import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/lib/session/session-store';
import { OfflineBanner } from '@/ui/offline-banner';
import { Screen } from '@/ui/screen';

import { AccountSection } from './account-section';
import { LanguageSection } from './language-section';
import { SignOutSection } from './sign-out-section';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const user = useUser();
  return (
    <Screen title={t('title')}>
      <OfflineBanner />
      <AccountSection />
      <LanguageSection />
      {user && <SignOutSection />}
    </Screen>
  );
}
