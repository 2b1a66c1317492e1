import type { OutboxEntries } from '@onhand/core/outbox/entries';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openSection } from '@/features/own-cv/open-section';
import { useIsOnline } from '@/lib/connectivity';
import { Banner } from '@/ui/banner';

/** Names each edit that waits for the user, and counts those that wait for a connection. */
export function SyncBanners({ entries }: { entries: OutboxEntries }): ReactNode {
  const { t } = useTranslation('editor');
  const isOnline = useIsOnline();
  const rejectedEntries = Object.values(entries).filter(({ state }) => state.status !== 'pending');
  const pendingCount = Object.keys(entries).length - rejectedEntries.length;

  return (
    <>
      {rejectedEntries.map(({ section }) => (
        <Banner
          key={section}
          tone="danger"
          message={t('sync.rejected', { section: t(`sections.${section}`) })}
          action={{ label: t('sync.review'), onPress: () => openSection(section) }}
        />
      ))}
      {!isOnline && pendingCount > 0 && (
        <Banner icon={CloudUpload} message={t('sync.pending', { count: pendingCount })} />
      )}
    </>
  );
}
