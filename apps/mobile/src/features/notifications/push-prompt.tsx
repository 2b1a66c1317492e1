import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/lib/session/session-store';
import { Banner } from '@/ui/banner';
import { showErrorToast } from '@/ui/toast';

import { requestPushPermission, usePushPermission } from './push-permission';

/** Offers the system's permission dialog, and renders nothing where it cannot be shown. */
export function PushPrompt(): ReactNode {
  const { t } = useTranslation('notifications');
  const isEnabled = useUser()?.notifications_enabled;
  const permission = usePushPermission();

  if (!isEnabled || permission !== 'requestable') return null;
  return (
    <Banner
      tone="brand"
      icon={BellRing}
      message={t('prompt.message')}
      action={{
        label: t('prompt.action'),
        onPress: () => void requestPushPermission().catch(showErrorToast),
      }}
    />
  );
}
