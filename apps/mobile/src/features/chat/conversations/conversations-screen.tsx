import { router, useLocalSearchParams } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PushPrompt } from '@/features/notifications/push-prompt';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { useIsWide } from '@/ui/use-is-wide';

import { navigateToThread } from '../open-thread';
import { ThreadScreen } from '../thread/thread-screen';
import { ConversationList } from './conversation-list';

function selectThread(conversationId: string | undefined): void {
  router.setParams({ thread: conversationId });
}

export function ConversationsScreen(): ReactNode {
  const { t } = useTranslation('chat');
  const isWide = useIsWide();
  const { thread } = useLocalSearchParams<{ thread?: string }>();
  const selectedId = isWide ? thread : undefined;

  const listScreen = (
    <Screen title={t('title')} isScrollable={false}>
      <View className="px-4 pb-1">
        <PushPrompt />
      </View>
      <ConversationList
        selectedId={selectedId}
        onSelect={isWide ? selectThread : navigateToThread}
      />
    </Screen>
  );
  if (!isWide) return listScreen;

  return (
    <View className="flex-1 flex-row bg-background">
      <View className="w-2/5 max-w-[420px] border-r border-line">{listScreen}</View>
      <View className="flex-1">
        {selectedId ? (
          <ThreadScreen conversationId={selectedId} onClose={() => selectThread(undefined)} />
        ) : (
          <EmptyState icon={MessagesSquare} title={t('chooseConversation')} />
        )}
      </View>
    </View>
  );
}
