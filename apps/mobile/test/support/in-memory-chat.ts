import type { User } from '@onhand/core/contract/account';
import {
  CHAT_LIMITS,
  getHireConversationId,
  getSupportConversationId,
  type Conversation,
  type Message,
  type MessageRange,
} from '@onhand/core/contract/chat';

import type {
  ChatClient,
  ChatEvent,
  ConversationTarget,
  OutgoingMessage,
} from '@/features/chat/client/chat-client';
import { ApiError } from '@/lib/api/errors';

import { recruiterProfile } from './users';

type Member = Pick<User, 'id' | 'role'>;

interface StoredConversation extends Pick<Conversation, 'id' | 'kind' | 'created_at'> {
  members: Member[];
  messages: Message[];
  readSeqs: Record<Message['sender_role'], number>;
}

function describeCounterpart(member: Member | undefined): NonNullable<Conversation['counterpart']> {
  if (!member) return { role: 'support' };
  const { id, role } = member;
  if (role === 'recruiter') return { id, role, ...recruiterProfile };
  return { id, role, first_name: 'Théo', can_view_cv: true, photo_url: null, main_activity_id: 1 };
}

function getMessagePage(messages: Message[], { after_seq, before_seq = Infinity }: MessageRange) {
  const { messagePageSize } = CHAT_LIMITS;
  const isForward = after_seq !== undefined;
  const matches = messages.filter(({ seq }) => seq > (after_seq ?? 0) && seq < before_seq);
  const items = isForward ? matches.slice(0, messagePageSize) : matches.slice(-messagePageSize);
  const cursorSeq = items.at(isForward ? -1 : 0)?.seq;
  return { items, next_cursor: matches.length > items.length ? String(cursorSeq) : null };
}

/** The conversations of every user. `createClient` gives one user's `ChatClient`. */
class InMemoryChat {
  /** Replaces fields of each returned conversation, for states that other features cause. */
  conversationOverrides: Partial<Conversation> = {};

  /** Latest activity first. */
  private conversations: StoredConversation[] = [];
  private subscriptions = new Set<{ userId: string; listener: (event: ChatEvent) => void }>();

  createClient(user: Member): ChatClient {
    return {
      listConversations: async () => ({ items: this.listConversations(user), next_cursor: null }),
      openConversation: async (target) =>
        this.toConversation(user, this.upsertStored(user, target)),
      getConversation: async (id) => this.toConversation(user, this.getStored(user, id)),
      getUnreadCount: async () =>
        this.listConversations(user).reduce((sum, { unread_count }) => sum + unread_count, 0),
      listMessages: async (id, range = {}) =>
        getMessagePage(this.getStored(user, id).messages, range),
      send: async (id, message) => this.appendMessage(user, this.getStored(user, id), message),
      markRead: async (id, seq) => this.markRead(user, this.getStored(user, id), seq),
      subscribe: (listener) => {
        const subscription = { userId: user.id, listener };
        this.subscriptions.add(subscription);
        return () => void this.subscriptions.delete(subscription);
      },
    };
  }

  resetState() {
    this.conversationOverrides = {};
    this.conversations = [];
    this.subscriptions.clear();
  }

  /** A seeker sees a hire conversation only once it has a message. */
  private listAccessible(user: Member) {
    return this.conversations
      .filter(({ members }) => members.some(({ id }) => id === user.id))
      .filter(
        ({ kind, messages }) =>
          kind === 'support' || user.role === 'recruiter' || messages.length > 0,
      );
  }

  private listConversations(user: Member) {
    return this.listAccessible(user)
      .filter(({ kind, messages }) => kind === 'hire' || messages.length > 0)
      .map((stored) => this.toConversation(user, stored));
  }

  private getStored(user: Member, conversationId: string) {
    const stored = this.listAccessible(user).find(({ id }) => id === conversationId);
    if (!stored) throw new ApiError('not_found');
    return stored;
  }

  private upsertStored(user: Member, target: ConversationTarget) {
    const isHire = target.kind === 'hire';
    if (isHire && user.role !== 'recruiter') throw new ApiError('forbidden');
    const id = isHire
      ? getHireConversationId(user.id, target.candidate_id)
      : getSupportConversationId(user.id);
    if (!this.conversations.some((stored) => stored.id === id)) {
      this.conversations.unshift({
        id,
        kind: target.kind,
        created_at: new Date().toISOString(),
        members: isHire ? [user, { id: target.candidate_id, role: 'seeker' }] : [user],
        messages: [],
        readSeqs: { seeker: 0, recruiter: 0, support: 0 },
      });
    }
    return this.getStored(user, id);
  }

  private toConversation(user: Member, stored: StoredConversation): Conversation {
    const { members, messages, readSeqs, ...fields } = stored;
    const counterpart = describeCounterpart(members.find(({ id }) => id !== user.id));
    const laterMessages = messages.slice(readSeqs[user.role]);
    return {
      ...fields,
      counterpart,
      can_call: false,
      is_closed: false,
      last_message: messages.at(-1) ?? null,
      read_seq: readSeqs[user.role],
      counterpart_read_seq: readSeqs[counterpart.role],
      unread_count: laterMessages.filter(({ sender_role }) => sender_role !== user.role).length,
      ...this.conversationOverrides,
    };
  }

  private appendMessage(user: Member, stored: StoredConversation, outgoing: OutgoingMessage) {
    const original = stored.messages.find(
      ({ client_id, sender_role }) => client_id === outgoing.client_id && sender_role === user.role,
    );
    if (original) return original;

    const message: Message = {
      ...outgoing,
      conversation_id: stored.id,
      seq: stored.messages.length + 1,
      sender_role: user.role,
      kind: 'text',
      created_at: new Date().toISOString(),
    };
    stored.messages.push(message);
    this.conversations = [stored, ...this.conversations.filter((other) => other !== stored)];
    this.publishEvent(stored, { type: 'message.new', message });
    return message;
  }

  private markRead({ role }: Member, stored: StoredConversation, requestedSeq: number) {
    const seq = Math.min(requestedSeq, stored.messages.length);
    if (seq <= stored.readSeqs[role]) return;
    stored.readSeqs[role] = seq;
    this.publishEvent(stored, {
      type: 'message.read',
      conversation_id: stored.id,
      reader_role: role,
      seq,
    });
  }

  private publishEvent({ members }: StoredConversation, event: ChatEvent) {
    for (const { userId, listener } of this.subscriptions) {
      if (members.some(({ id }) => id === userId)) listener(event);
    }
  }
}

export const chat = new InMemoryChat();
