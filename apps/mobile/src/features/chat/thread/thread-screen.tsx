import type { Conversation } from '@onhand/core/contract/chat';
import type { Role } from '@onhand/core/contract/endpoint';
import { useIsFocused, type Href } from 'expo-router';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { CallButton } from '@/features/call/call-button';
import { requestPushPermissionOnce } from '@/features/notifications/push-permission';
import { ReportButton } from '@/features/report/report-button';
import { ReportSheet } from '@/features/report/report-sheet';
import { isUnknownIdError } from '@/lib/api/errors';
import { useUser } from '@/lib/session/session-store';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState } from '@/ui/error-state';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { useConversation } from '../chat-queries';
import { useCounterpartName } from '../counterpart';
import { Composer } from './composer';
import { sendMessage } from './send-message';
import { ThreadBody, ThreadSkeleton } from './thread-body';
import { ThreadMenu } from './thread-menu';
import { getThreadStore } from './thread-store';
import { ThreadTitle } from './thread-title';

interface ThreadProps {
  /** Omitted beside the list of conversations, where the thread is a pane with no back button. */
  backFallback?: Href;
  /** Leaves the thread after a block has hidden it. */
  onClose: () => void;
}

function LoadedThread({
  conversation,
  ownRole,
  backFallback,
  onClose,
}: ThreadProps & { conversation: Conversation; ownRole: Role }): ReactNode {
  const { t } = useTranslation('chat');
  const { counterpart } = conversation;
  const name = useCounterpartName(counterpart);
  const store = getThreadStore(conversation.id);
  // In a browser a covered screen has no layout, so the list would measure its rows as empty.
  const hasLayout = useIsFocused() || Platform.OS !== 'web';

  function sendText(text: string): void {
    sendMessage(store, ownRole, text);
    // Someone who has just written is waiting for an answer, so the request explains itself.
    void requestPushPermissionOnce();
  }

  const counterpartActions = counterpart && counterpart.role !== 'support' && (
    <>
      {conversation.can_call && <CallButton candidateId={counterpart.id} />}
      <ThreadMenu
        conversation={conversation}
        counterpartId={counterpart.id}
        name={name}
        onBlocked={onClose}
      />
    </>
  );
  const closedNotice = (
    <Text variant="small" color="muted" className="py-3 text-center">
      {t(counterpart ? 'thread.closed' : 'thread.closedByDeletion')}
    </Text>
  );

  return (
    <Screen
      isPane={backFallback === undefined}
      title={name}
      titleContent={<ThreadTitle counterpart={counterpart} />}
      backFallback={backFallback}
      headerActions={
        counterpart ? (
          counterpartActions
        ) : (
          <ReportButton
            target={{ kind: 'thread', target_id: conversation.id }}
            Sheet={ReportSheet}
          />
        )
      }
      isScrollable={false}
      footer={conversation.is_closed ? closedNotice : <Composer store={store} onSend={sendText} />}
    >
      {hasLayout && (
        <ThreadBody conversation={conversation} store={store} ownRole={ownRole} onSend={sendText} />
      )}
    </Screen>
  );
}

export function ThreadScreen({
  conversationId,
  ...threadProps
}: ThreadProps & { conversationId: string }): ReactNode {
  const { t } = useTranslation('chat');
  const ownRole = useUser()?.role;
  const { data: conversation, error, refetch } = useConversation(conversationId);
  const isMissing = isUnknownIdError(error);

  if (conversation && ownRole && !isMissing) {
    return (
      <LoadedThread
        key={conversationId}
        conversation={conversation}
        ownRole={ownRole}
        {...threadProps}
      />
    );
  }

  return (
    <Screen
      isPane={threadProps.backFallback === undefined}
      title={t('thread.title')}
      backFallback={threadProps.backFallback}
      isScrollable={false}
    >
      {!error && <ThreadSkeleton />}
      {error && !isMissing && <ErrorState error={error} onRetry={() => void refetch()} />}
      {isMissing && (
        <EmptyState
          icon={MessageCircleOff}
          title={t('thread.missingTitle')}
          message={t('thread.missingMessage')}
        />
      )}
    </Screen>
  );
}
