import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/ui/list';
import { Section } from '@/ui/section';

export function SecuritySection(): ReactNode {
  const { t } = useTranslation(['account', 'auth']);
  return (
    <Section title={t('security')}>
      <ListGroup>
        <ListRow
          icon={Mail}
          title={t('auth:emailChange.title')}
          onPress={() => router.navigate('/change-email')}
        />
        <ListRow
          icon={MonitorSmartphone}
          title={t('devices.title')}
          onPress={() => router.navigate('/my-devices')}
        />
      </ListGroup>
    </Section>
  );
}
