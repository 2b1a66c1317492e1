import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireUser } from '@/lib/navigation/require-user';
import { Screen } from '@/ui/screen';

export default function MyCvRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <RequireUser role="seeker">
      <Screen title={t('tabs.my-cv')} />
    </RequireUser>
  );
}
