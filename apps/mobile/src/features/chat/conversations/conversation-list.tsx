import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/lib/session/session-store';
import { Button } from '@/ui/button';
import { ScrollableEmptyState } from '@/ui/empty-state';
import { ListPlaceholder } from '@/ui/list-placeholder';

import { useConversations } from '../chat-queries';
import { ConversationRow } from './conversation-row';

const NEXT_STEP_PATHS = { seeker: '/my-cv', recruiter: '/search' };

function NoConversations(): ReactNode {
  const { t } = useTranslation('chat');
  const role = useUser()?.role;
  if (!role) return null;
  return (
    <ScrollableEmptyState
      icon={MessageCircle}
      title={t('empty.title')}
      message={t(`empty.${role}.message`)}
    >
      <Button
        label={t(`empty.${role}.action`)}
        onPress={() => router.navigate(NEXT_STEP_PATHS[role])}
      />
    </ScrollableEmptyState>
  );
}

interface ConversationListProps {
  selectedId: string | undefined;
  onSelect: (conversationId: string) => void;
}

export function ConversationList({ selectedId, onSelect }: ConversationListProps): ReactNode {
  const conversationsQuery = useConversations();
  const { data: conversations, hasNextPage, fetchNextPage } = conversationsQuery;

  if (!conversations) return <ListPlaceholder query={conversationsQuery} />;
  if (conversations.length === 0) return <NoConversations />;

  return (
    <FlashList
      data={conversations}
      extraData={selectedId}
      keyExtractor={(conversation) => conversation.id}
      renderItem={({ item }) => (
        <ConversationRow
          conversation={item}
          isSelected={item.id === selectedId}
          onPress={() => onSelect(item.id)}
        />
      )}
      // Otherwise a conversation that moves to the top would be placed above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => {
        if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
      }}
    />
  );
}
