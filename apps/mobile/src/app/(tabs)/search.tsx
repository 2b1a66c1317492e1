import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/ui/screen';

export default function SearchRoute(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('tabs.search')} />;
}
