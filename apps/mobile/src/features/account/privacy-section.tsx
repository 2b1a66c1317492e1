import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/ui/list';
import { Section } from '@/ui/section';
import { showErrorToast } from '@/ui/toast';

import { downloadAccountData } from './account-actions';

export function PrivacySection(): ReactNode {
  const { t } = useTranslation(['account', 'chat', 'trust']);
  const download = useMutation({ mutationFn: downloadAccountData, onError: showErrorToast });
  return (
    <Section title={t('privacy')}>
      <ListGroup>
        <ListRow
          icon={Ban}
          title={t('chat:blocks.title')}
          onPress={() => router.navigate('/blocked')}
        />
        <ListRow
          icon={Flag}
          title={t('trust:reports.title')}
          onPress={() => router.navigate('/my-reports')}
        />
        <ListRow
          icon={Download}
          title={t('download.title')}
          subtitle={t('download.hint')}
          trailing={null}
          isDisabled={download.isPending}
          onPress={() => download.mutate()}
        />
      </ListGroup>
    </Section>
  );
}
