import type { Conversation } from '@onhand/core/contract/chat';
import { noop } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useIsOnline } from '@/lib/connectivity';
import { useIsForeground } from '@/lib/query/use-is-foreground';

import { refreshSummaries } from '../chat-queries';
import { chatClient } from '../client/app-chat-client';

/**
 * Marks the messages up to `displayedSeq` as read, while the screen is focused and the app is in
 * the foreground. A failed request repeats on reconnection.
 */
export function useMarkRead({ id, read_seq }: Conversation, displayedSeq: number): void {
  const isOnline = useIsOnline();
  const shouldMark = useIsForeground() && isOnline && displayedSeq > read_seq;

  useFocusEffect(
    useCallback(() => {
      if (shouldMark) chatClient.markRead(id, displayedSeq).then(() => refreshSummaries(id), noop);
    }, [displayedSeq, id, shouldMark]),
  );
}
