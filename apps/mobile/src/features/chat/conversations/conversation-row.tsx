import type { Conversation } from '@onhand/core/contract/chat';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useOfferPreview } from '@/features/offers/use-offer-preview';
import { useVerifiedLabel } from '@/features/verification/verified-mark';
import { useLocale } from '@/lib/i18n/locale';
import { useUser } from '@/lib/session/session-store';
import { Card } from '@/ui/card';
import { CountBadge } from '@/ui/count-badge';
import { Icon } from '@/ui/icon';
import { Text, type TextColor } from '@/ui/text';
import { useIsTextLarge } from '@/ui/use-is-text-large';

import { CounterpartAvatar, useCounterpartName } from '../counterpart';
import { formatTimeOrDay } from '../format-chat-time';
import { isOfferMessage } from '../thread/thread-rows';
import { getThreadStore } from '../thread/thread-store';

/** What most needs attention: a failed message, then an unread one, then a draft, then the last. */
function usePreview(conversation: Conversation): { text: string; color: TextColor } {
  const { t } = useTranslation('chat');
  const ownRole = useUser()?.role;
  const { draft, pendingMessages } = useStore(getThreadStore(conversation.id));
  const failedMessage = pendingMessages.findLast(({ status }) => status === 'failed');
  const lastMessage = pendingMessages.at(-1) ?? conversation.last_message;
  const offerPreview = useOfferPreview(conversation.last_message?.offer_id);
  const hasUnread = conversation.unread_count > 0;
  const color = hasUnread ? 'ink' : 'muted';

  if (failedMessage) {
    return { text: t('preview.failed', { text: failedMessage.text }), color: 'danger' };
  }
  if (draft.trim() && !hasUnread) return { text: t('preview.draft', { text: draft }), color };
  if (!lastMessage) return { text: t('preview.empty'), color };
  if (isOfferMessage(lastMessage)) return { text: offerPreview, color };
  const { sender_role, text } = lastMessage;
  return { text: sender_role === ownRole ? t('preview.own', { text }) : text, color };
}

interface ConversationRowProps {
  conversation: Conversation;
  isSelected: boolean;
  onPress: () => void;
}

export function ConversationRow({
  conversation,
  isSelected,
  onPress,
}: ConversationRowProps): ReactNode {
  const { t } = useTranslation();
  const { counterpart, last_message, unread_count: count } = conversation;
  const name = useCounterpartName(counterpart);
  const verifiedLabel = useVerifiedLabel(counterpart?.role === 'recruiter' ? counterpart : null);
  const nameLineCount = useIsTextLarge() ? 2 : 1;
  const preview = usePreview(conversation);
  const time = formatTimeOrDay((last_message ?? conversation).created_at, useLocale());
  const nameWithCount = count > 0 ? t('tabs.withUnread', { label: name, count }) : name;

  return (
    <Card
      aria-label={[nameWithCount, verifiedLabel, time, preview.text].filter(Boolean).join(', ')}
      isHighlighted={isSelected}
      onPress={onPress}
      className="mx-4 my-1 flex-row items-center gap-3"
    >
      <CounterpartAvatar counterpart={counterpart} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row items-center gap-1">
            <Text variant="bodyStrong" numberOfLines={nameLineCount} className="shrink">
              {name}
            </Text>
            {verifiedLabel !== undefined && <Icon icon={BadgeCheck} size={16} color="brand" />}
          </View>
          <Text variant="caption" color={count > 0 ? 'brand' : 'muted'} maxFontSizeMultiplier={1.3}>
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant={count > 0 ? 'smallStrong' : 'small'}
            color={preview.color}
            numberOfLines={1}
            className="flex-1"
          >
            {preview.text}
          </Text>
          <CountBadge count={count} />
        </View>
      </View>
    </Card>
  );
}
