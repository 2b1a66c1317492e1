import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireUser } from '@/lib/navigation/require-user';
import { Screen } from '@/ui/screen';

export default function MessagesRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <RequireUser>
      <Screen title={t('tabs.messages')} />
    </RequireUser>
  );
}
