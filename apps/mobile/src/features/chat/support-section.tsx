import { useMutation } from '@tanstack/react-query';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/ui/list';
import { Section } from '@/ui/section';
import { showErrorToast } from '@/ui/toast';

import { openThread } from './open-thread';

export function SupportSection(): ReactNode {
  const { t } = useTranslation('chat');
  const supportThread = useMutation({
    mutationFn: () => openThread({ kind: 'support' }),
    onError: showErrorToast,
  });
  return (
    <Section title={t('support.sectionTitle')}>
      <ListGroup>
        <ListRow
          icon={LifeBuoy}
          title={t('support.title')}
          subtitle={t('support.hint')}
          isDisabled={supportThread.isPending}
          onPress={() => supportThread.mutate()}
        />
      </ListGroup>
    </Section>
  );
}
