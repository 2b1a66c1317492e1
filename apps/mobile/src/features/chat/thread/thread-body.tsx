import type { Conversation } from '@onhand/core/contract/chat';
import type { Role } from '@onhand/core/contract/endpoint';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SafetyNote } from '@/features/verification/safety-note';
import { ErrorState } from '@/ui/error-state';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';

import { MessageList } from './message-list';
import { QuickReplies, ThreadStarters } from './suggestions';
import { useThreadHistory } from './thread-history';
import { getLastContiguousSeq } from './thread-reducer';
import { buildThreadRows, isOfferMessage } from './thread-rows';
import type { ThreadStore } from './thread-store';
import { useMarkRead } from './use-mark-read';

export function ThreadSkeleton(): ReactNode {
  return (
    <View className="flex-1 justify-end">
      <SkeletonGroup className="gap-3 p-4">
        <Skeleton className="h-16 w-3/4" />
        <Skeleton className="h-10 w-1/2 self-end" />
        <Skeleton className="h-10 w-2/3" />
      </SkeletonGroup>
    </View>
  );
}

interface ThreadBodyProps {
  conversation: Conversation;
  store: ThreadStore;
  ownRole: Role;
  onSend: (text: string) => void;
}

export function ThreadBody({ conversation, store, ownRole, onSend }: ThreadBodyProps): ReactNode {
  const { t } = useTranslation(['chat', 'offers']);
  const { kind, counterpart, is_closed, read_seq, counterpart_read_seq } = conversation;
  const history = useThreadHistory(store);
  const messages = useStore(store, (state) => state.messages);
  const pendingMessages = useStore(store, (state) => state.pendingMessages);
  const rows = useMemo(
    () => buildThreadRows({ messages, pendingMessages }, ownRole, counterpart_read_seq),
    [counterpart_read_seq, messages, ownRole, pendingMessages],
  );

  const [isAtEnd, setIsAtEnd] = useState(true);
  const contiguousSeq = getLastContiguousSeq(messages) ?? 0;
  const lastUnreadMessage = messages.findLast(
    ({ sender_role, seq }) => sender_role !== ownRole && seq > read_seq && seq <= contiguousSeq,
  );
  useMarkRead(conversation, isAtEnd && lastUnreadMessage ? lastUnreadMessage.seq : 0);
  // An offer's `text` is in the sender's language.
  const unreadText = lastUnreadMessage?.offer_id ? t('offers:shiftOffer') : lastUnreadMessage?.text;
  useAnnouncement(unreadText, lastUnreadMessage?.seq);

  if (rows.length === 0) {
    if (history.data) {
      return !is_closed && <ThreadStarters kind={kind} ownRole={ownRole} onSend={onSend} />;
    }
    if (!history.error) return <ThreadSkeleton />;
    return <ErrorState error={history.error} onRetry={() => void history.refetch()} />;
  }

  const isUnverifiedBusiness = counterpart?.role === 'recruiter' && !counterpart.is_verified;
  const lastRow = rows.at(-1);
  // Under an offer, a quick "Yes" could be mistaken for accepting it.
  const isReplyDue =
    kind === 'hire' &&
    !is_closed &&
    lastRow?.status === 'incoming' &&
    !isOfferMessage(lastRow.message);
  return (
    <>
      <MessageList
        store={store}
        rows={rows}
        hasOlderMessages={(messages[0]?.seq ?? 1) > 1}
        introduction={isUnverifiedBusiness ? <SafetyNote /> : null}
        unreadCount={conversation.unread_count}
        isAtEnd={isAtEnd}
        onIsAtEndChange={setIsAtEnd}
      />
      {/* For browsers' screen readers. The list cannot be a live region: it recycles rows. */}
      <Text role="status" className="native:hidden web:sr-only">
        {lastUnreadMessage && t('thread.newMessage')}
      </Text>
      {isReplyDue && <QuickReplies ownRole={ownRole} onSend={onSend} />}
    </>
  );
}
