import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountSection } from '@/features/account/delete-account-section';
import { PrivacySection } from '@/features/account/privacy-section';
import { SecuritySection } from '@/features/account/security-section';
import { SupportSection } from '@/features/chat/support-section';
import { BusinessSection } from '@/features/contact/business-section';
import { AboutSection } from '@/features/legal/about-section';
import { NotificationsSection } from '@/features/notifications/notifications-section';
import { useUser } from '@/lib/session/session-store';
import { Screen } from '@/ui/screen';

import { AccountSection } from './account-section';
import { LanguageSection } from './language-section';
import { SignOutSection } from './sign-out-section';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const user = useUser();
  return (
    <Screen title={t('title')}>
      <AccountSection />
      {user?.role === 'recruiter' && <BusinessSection />}
      {user && <NotificationsSection />}
      {user && <SupportSection />}
      <LanguageSection />
      {user && <SecuritySection />}
      {user && <PrivacySection />}
      <AboutSection />
      {user && <SignOutSection />}
      {user && <DeleteAccountSection user={user} />}
    </Screen>
  );
}
