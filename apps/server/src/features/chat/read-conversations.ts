import { CHAT_LIMITS, type Conversation, conversationIdSchema } from '@onhand/core/contract/chat';
import type { List } from '@onhand/core/contract/endpoint';
import type { RecruiterProfile } from '@onhand/core/contract/recruiter';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { loadKeysetPage } from '../../db/keyset-page';
import type { Candidate } from '../candidates/candidate';
import { loadCandidates } from '../candidates/load-candidates';
import { toCandidateSummary } from '../contact/candidate-summaries';
import { loadRecruiterProfiles } from '../recruiters/profiles';
import { loadMembership, type Member, type Membership, selectMemberships } from './memberships';
import { loadMessages } from './read-messages';

type CounterpartFields = Pick<Conversation, 'counterpart' | 'can_call'>;

function describeCandidate(membership: Membership, candidate: Candidate): CounterpartFields {
  const summary = toCandidateSummary(candidate, {
    hasCandidateAnswered: membership.has_counterpart_written,
    isBlocked: membership.is_closed,
  });
  return {
    can_call: summary.can_call && membership.role === 'recruiter',
    counterpart: { role: 'seeker', ...summary },
  };
}

function describeCounterpart(
  membership: Membership,
  candidates: Candidate[],
  profiles: Map<string, RecruiterProfile>,
): CounterpartFields {
  const { counterpart_role: role, counterpart_id: id } = membership;
  if (role === 'support') return { counterpart: { role }, can_call: false };
  if (id === null) return { counterpart: null, can_call: false };

  const candidate = candidates.find((other) => other.id === id);
  if (candidate) return describeCandidate(membership, candidate);
  const profile = profiles.get(id);
  return { counterpart: profile ? { role: 'recruiter', id, ...profile } : null, can_call: false };
}

async function toConversations(db: Database, memberships: Membership[]): Promise<Conversation[]> {
  const counterpartIds = memberships.flatMap((membership) => membership.counterpart_id ?? []);
  const lastMessageKeys = memberships.map(({ conversation_id, last_seq }) => ({
    conversation_id,
    seq: last_seq,
  }));
  const candidates = await loadCandidates(db, counterpartIds);
  const profiles = await loadRecruiterProfiles(db, counterpartIds);
  const lastMessages = await loadMessages(db, lastMessageKeys);
  const lastMessagesById = new Map(
    lastMessages.map((message) => [message.conversation_id, message]),
  );

  return memberships.map((membership) => ({
    id: membership.conversation_id,
    kind: membership.kind,
    ...describeCounterpart(membership, candidates, profiles),
    is_closed: membership.is_closed,
    last_message: lastMessagesById.get(membership.conversation_id) ?? null,
    read_seq: membership.read_seq,
    counterpart_read_seq: membership.counterpart_read_seq,
    unread_count: membership.unread_count,
    created_at: membership.created_at.toISOString(),
  }));
}

export async function loadConversation(
  db: Database,
  member: Member,
  conversationId: string,
): Promise<Conversation> {
  const membership = await loadMembership(db, member, conversationId);
  const [conversation] = await toConversations(db, [membership]);
  if (!conversation) throw new Error(`No conversation was built for ${conversationId}.`);
  return conversation;
}

export async function listConversations(
  db: Database,
  member: Member,
  cursor?: string,
): Promise<List<Conversation>> {
  const query = selectMemberships(db, member).where('own.listed_at', 'is not', null);
  const { items, next_cursor } = await loadKeysetPage(query, {
    timeColumn: 'own.listed_at',
    idColumn: 'own.conversation_id',
    idSchema: conversationIdSchema,
    direction: 'desc',
    cursor,
    pageSize: CHAT_LIMITS.conversationPageSize,
  });
  return { items: await toConversations(db, items), next_cursor };
}

export async function countUnreadMessages(db: Database, member: Member): Promise<number> {
  const { total } = await selectMemberships(db, member)
    .clearSelect()
    .select(sql<number>`coalesce(sum(own.unread_count), 0)`.as('total'))
    .where('own.unread_count', '>', 0)
    .executeTakeFirstOrThrow();
  return total;
}
