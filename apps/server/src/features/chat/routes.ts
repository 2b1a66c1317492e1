import { chatEndpoints, getHireConversationId } from '@onhand/core/contract/chat';
import { runTransaction, runWrite } from '../../db/transaction';
import { defineRoute } from '../../http/route';
import { ApiError } from '../../lib/api-error';
import { markRead } from './mark-read';
import { openHireConversations, openSupportConversation } from './open-conversations';
import { countUnreadMessages, listConversations, loadConversation } from './read-conversations';
import { listMessages } from './read-messages';
import { trySendInOneStatement } from './send-in-one-statement';
import { sendMessage } from './send-message';

export const chatRoutes = [
  defineRoute(chatEndpoints.listConversations, ({ services, session, query }) =>
    listConversations(services.db, session.user, query.cursor),
  ),

  defineRoute(chatEndpoints.openConversation, async ({ services, session: { user }, body }) => {
    const conversationId = await runTransaction(services, async (context) => {
      if (body.kind === 'support') return openSupportConversation(context, user);
      if (user.role !== 'recruiter') throw new ApiError('forbidden');
      await openHireConversations(context, user, [body.candidate_id]);
      return getHireConversationId(user.id, body.candidate_id);
    });
    return loadConversation(services.db, user, conversationId);
  }),

  defineRoute(chatEndpoints.getConversation, ({ services, session, params }) =>
    loadConversation(services.db, session.user, params.id),
  ),

  defineRoute(chatEndpoints.listMessages, ({ services, session, params, query }) =>
    listMessages(services.db, session.user, params.id, query),
  ),

  defineRoute(chatEndpoints.sendMessage, async ({ services, session: { user }, params, body }) => {
    const message = await runWrite(services, (context) =>
      trySendInOneStatement(context, user, params.id, body),
    );
    return (
      message ?? runTransaction(services, (context) => sendMessage(context, user, params.id, body))
    );
  }),

  defineRoute(chatEndpoints.markRead, ({ services, session, params, body }) =>
    runTransaction(services, (context) => markRead(context, session.user, params.id, body.seq)),
  ),

  defineRoute(chatEndpoints.getUnreadCount, async ({ services, session }) => ({
    unread_count: await countUnreadMessages(services.db, session.user),
  })),
];
