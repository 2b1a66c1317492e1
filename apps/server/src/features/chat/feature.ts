import type { Feature } from '../../lib/feature';
import {
  applyBlockChange,
  closeUserConversations,
  deleteClosedConversationsJob,
} from './close-conversations';
import { pushMessagesJob } from './message-pushes';
import { chatRoutes } from './routes';
import { mailUnreadMessagesJob } from './unread-mails';

export const chatFeature: Feature = {
  routes: chatRoutes,
  jobs: [pushMessagesJob, mailUnreadMessagesJob, deleteClosedConversationsJob],
  handleBlockChange: applyBlockChange,
  eraseUserData: closeUserConversations,

  async exportUserData({ db }, user) {
    const listedMembers = db
      .selectFrom('conversation_members as member')
      .where('member.user_id', '=', user.id)
      .where('member.listed_at', 'is not', null)
      .orderBy('member.conversation_id');
    const conversations = await listedMembers
      .innerJoin('conversations', 'conversations.id', 'member.conversation_id')
      .select(['id', 'kind', 'created_at', 'read_seq'])
      .execute();
    const messages = await listedMembers
      .innerJoin('messages', 'messages.conversation_id', 'member.conversation_id')
      .selectAll('messages')
      .orderBy('seq')
      .execute();
    return { conversations, messages };
  },
};
