import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/ui/list';

export function PreviewRow(): ReactNode {
  const { t } = useTranslation('insights');
  return (
    <ListRow icon={Eye} title={t('preview.link')} onPress={() => router.navigate('/preview')} />
  );
}
