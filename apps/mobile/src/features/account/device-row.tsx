import type { DeviceSession } from '@onhand/core/contract/security';
import LogOut from 'lucide-react-native/icons/log-out';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTimeAgo } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { IconButton } from '@/ui/button';
import { ListRow } from '@/ui/list';

interface DeviceRowProps {
  session: DeviceSession;
  onSignOut: (deviceName: string) => void;
}

export function DeviceRow({ session, onSignOut }: DeviceRowProps): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'devices' });
  const time = formatTimeAgo(session.last_used_at, useLocale());
  const { client_name: client, system_name: system } = session;
  const name =
    client && system ? t('name', { client, system }) : (client ?? system ?? t('unknown'));

  return (
    <ListRow
      icon={session.is_mobile ? Smartphone : Monitor}
      title={name}
      subtitle={session.is_current ? t('current') : t('lastUse', { time })}
      trailing={
        !session.is_current && (
          <IconButton
            variant="danger"
            icon={LogOut}
            iconSize={20}
            label={t('signOutOne', { name })}
            onPress={() => onSignOut(name)}
          />
        )
      }
    />
  );
}
