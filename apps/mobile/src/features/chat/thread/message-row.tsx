import { clsx } from 'clsx';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfferMessage } from '@/features/offers/offer-message';
import { joinDetails } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Chip } from '@/ui/chip';
import { confirmAction } from '@/ui/confirm';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';

import { formatDay, formatTime } from '../format-chat-time';
import { enqueueMessage } from './send-message';
import { isOfferMessage, type ThreadRow } from './thread-rows';
import type { ThreadStore } from './thread-store';

interface MessageRowProps {
  row: ThreadRow;
  store: ThreadStore;
}

function FailureActions({ row: { message }, store }: MessageRowProps): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  useAnnouncement(t('status.failed'));

  async function discardMessage(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) store.dispatch({ type: 'discarded', clientId: message.client_id });
  }

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <Text role="alert" variant="captionStrong" color="danger">
        {t('status.failed')}
      </Text>
      <Chip label={t('discard.action')} onPress={() => void discardMessage()} />
      <Chip
        icon={RotateCw}
        label={t('common:retry')}
        onPress={() => enqueueMessage(store, message)}
      />
    </View>
  );
}

function MessageBubble({ text, isOwn }: { text: string; isOwn: boolean }): ReactNode {
  return (
    <View
      className={clsx(
        'max-w-[82%] rounded-card border px-3.5 py-2',
        isOwn
          ? 'self-end rounded-br-md border-brand bg-brand'
          : 'self-start rounded-bl-md border-line bg-surface',
      )}
    >
      <Text selectable color={isOwn ? 'on-brand' : 'ink'}>
        {text}
      </Text>
    </View>
  );
}

export function MessageRow({ row, store }: MessageRowProps): ReactNode {
  const { t } = useTranslation('chat');
  const locale = useLocale();
  const { message, status } = row;
  const isOwn = status !== 'incoming';

  return (
    <View className="gap-1 px-4 pb-1">
      {row.isFirstOfDay && (
        <Text variant="small" color="muted" headingLevel={2} className="py-2 text-center">
          {formatDay(message.created_at, locale)}
        </Text>
      )}
      {isOfferMessage(message) ? (
        <View className="pb-1">
          <OfferMessage offerId={message.offer_id} message={message} />
        </View>
      ) : (
        <MessageBubble text={message.text} isOwn={isOwn} />
      )}
      {status === 'failed' && <FailureActions row={row} store={store} />}
      {status !== 'failed' && row.isLastOfGroup && (
        <Text variant="caption" color="muted" className={clsx('px-1 pb-1.5', isOwn && 'self-end')}>
          {joinDetails([formatTime(message.created_at), isOwn ? t(`status.${status}`) : undefined])}
        </Text>
      )}
    </View>
  );
}
