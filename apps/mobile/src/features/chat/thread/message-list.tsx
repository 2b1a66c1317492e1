import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent } from 'react-native';

import { Button, IconButton } from '@/ui/button';
import { CountBadge } from '@/ui/count-badge';

import { MessageRow } from './message-row';
import { loadOlderMessages } from './thread-history';
import { isOfferMessage, type ThreadRow } from './thread-rows';
import type { ThreadStore } from './thread-store';

/** Within this fraction of its height from the end, the list follows new messages. */
const END_THRESHOLD = 0.2;

const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  store: ThreadStore;
  rows: ThreadRow[];
  hasOlderMessages: boolean;
  /** Shown above the conversation's first message. */
  introduction: ReactElement | null;
  unreadCount: number;
  isAtEnd: boolean;
  onIsAtEndChange: (isAtEnd: boolean) => void;
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distanceToEnd <= END_THRESHOLD * layoutMeasurement.height;
}

export function MessageList({
  store,
  rows,
  hasOlderMessages,
  introduction,
  unreadCount,
  isAtEnd,
  onIsAtEndChange,
}: MessageListProps): ReactNode {
  const { t } = useTranslation('chat');
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const olderPage = useMutation({ mutationFn: () => loadOlderMessages(store) });

  const lastRow = rows.at(-1);
  const sendingKey = lastRow?.status === 'sending' ? lastRow.key : undefined;
  useEffect(() => {
    if (sendingKey) listRef.current?.scrollToEnd({ animated: false });
  }, [sendingKey]);

  function requestOlderPage(): void {
    if (hasOlderMessages && !olderPage.isPending) olderPage.mutate();
  }

  const olderPageButton = (
    <Button
      variant="ghost"
      label={t(olderPage.isError ? 'thread.olderFailed' : 'thread.loadOlder')}
      isLoading={olderPage.isPending}
      onPress={requestOlderPage}
    />
  );

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        role="region"
        aria-label={t('thread.listLabel')}
        tabIndex={0}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={({ message }) => (isOfferMessage(message) ? 'offer' : 'text')}
        renderItem={({ item }) => <MessageRow row={item} store={store} />}
        ListHeaderComponent={hasOlderMessages ? olderPageButton : introduction}
        maintainVisibleContentPosition={SCROLL_BEHAVIOR}
        keyboardShouldPersistTaps="handled"
        onStartReached={requestOlderPage}
        onStartReachedThreshold={1}
        onScroll={(event) => onIsAtEndChange(isNearEnd(event.nativeEvent))}
      />
      {!isAtEnd && (
        <View className="absolute bottom-3 right-4">
          <IconButton
            variant="soft"
            icon={ArrowDown}
            label={t(unreadCount > 0 ? 'thread.scrollToUnread' : 'thread.scrollToLatest')}
            onPress={() => listRef.current?.scrollToEnd({ animated: false })}
            className="border border-brand"
          />
          <View className="pointer-events-none absolute -right-1 -top-2">
            <CountBadge count={unreadCount} />
          </View>
        </View>
      )}
    </View>
  );
}
