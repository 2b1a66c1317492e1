import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { updateSettings } from '@/lib/session/session-actions';
import { useUser } from '@/lib/session/session-store';
import { Banner } from '@/ui/banner';
import { ListGroup } from '@/ui/list';
import { Section } from '@/ui/section';
import { SwitchRow } from '@/ui/switch-row';
import { showErrorToast } from '@/ui/toast';

import { usePushPermission } from './push-permission';
import { PushPrompt } from './push-prompt';

export function NotificationsSection(): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const permission = usePushPermission();
  const savedValue = useUser()?.notifications_enabled ?? false;
  const update = useMutation({
    mutationFn: (isEnabled: boolean) => updateSettings({ notifications_enabled: isEnabled }),
    // Runs quick successive changes in order.
    scope: { id: 'notification-setting' },
    onError: showErrorToast,
  });
  const isEnabled = update.isPending ? update.variables : savedValue;

  return (
    <Section title={t('title')}>
      <ListGroup>
        <SwitchRow
          icon={Bell}
          title={t('toggle')}
          subtitle={t(permission === 'unsupported' ? 'byEmail' : 'byPushAndEmail')}
          value={isEnabled}
          onChange={update.mutate}
        />
      </ListGroup>
      <PushPrompt />
      {isEnabled && permission === 'denied' && (
        <Banner
          icon={BellOff}
          message={t('denied')}
          action={{ label: t('common:openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
    </Section>
  );
}
