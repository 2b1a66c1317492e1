import type { Conversation, MemberRole, Message } from '@onhand/core/contract/chat';
import type { RecruiterProfileInput } from '@onhand/core/contract/recruiter';
import type { Generated } from 'kysely';

export interface ChatTables {
  recruiter_profiles: RecruiterProfileInput & { user_id: string };
  blocks: {
    blocker_id: string;
    /** Deleting the blocked account makes this random, and sets the hash and the expiry. */
    blocked_id: string;
    blocked_email_hash: string | null;
    created_at: Date;
    expires_at: Date | null;
  };
  conversations: {
    id: string;
    kind: Conversation['kind'];
    last_seq: Generated<number>;
    created_at: Date;
    /** When a member deleted their account. */
    closed_at: Date | null;
  };
  conversation_members: {
    conversation_id: string;
    role: MemberRole;
    /** Null for support and for a deleted account. */
    user_id: string | null;
    read_seq: Generated<number>;
    unread_count: Generated<number>;
    /** Accepting an offer also sets it. */
    has_written: Generated<boolean>;
    /** Mirrors `blocks`, and outlives the blocked account's id there. */
    is_blocking: Generated<boolean>;
    /** The sort key of this member's list. Null keeps the conversation out of it. */
    listed_at: Date | null;
    /** When to mail this member about unread messages. */
    mail_due_at: Date | null;
  };
  messages: Omit<Message, 'offer_id' | 'created_at'> & {
    offer_id: string | null;
    created_at: Date;
  };
  pending_message_pushes: Pick<Message, 'conversation_id' | 'seq'> & { due_at: Date };
  phone_reveals: { recruiter_id: string; candidate_id: string; revealed_at: Date };
}
