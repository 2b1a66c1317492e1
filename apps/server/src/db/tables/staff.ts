import type { Generated } from 'kysely';

export type StaffRole = 'agent' | 'admin';

type AuditAction =
  | 'staff.added'
  | 'staff.removed'
  | 'staff.reset'
  | 'staff.enrolled'
  | 'staff.signed_in'
  | 'support.replied'
  | 'support.closed'
  | 'support.reopened'
  | 'report.thread_read'
  | 'report.dismissed'
  | 'report.content_removed'
  | 'report.suspended'
  | 'verification.approved'
  | 'verification.rejected'
  | 'user.viewed'
  | 'user.suspended'
  | 'user.suspension_lifted'
  | 'user.deleted'
  | 'xp.reward_granted'
  | 'xp.rules_changed';

export type Metric = 'sign_ups' | 'available_seekers' | 'first_reply_minutes' | 'offers_filled';

export interface StaffTables {
  staff_members: {
    id: Generated<string>;
    email: string;
    name: string;
    role: StaffRole;
    encrypted_totp_secret: string;
    /** The time step of the last accepted code. Only a later one is accepted. */
    last_totp_counter: number;
    /** Null once the member has enrolled an authenticator. */
    enrollment_token_hash: string | null;
    enrollment_expires_at: Date;
  };
  staff_sessions: { token_hash: string; staff_id: string; expires_at: Date };
  audit_entries: {
    id: Generated<number>;
    /** Null for an operator command. */
    staff_email: string | null;
    action: AuditAction;
    user_id: string | null;
    report_id: string | null;
    details: Generated<string>;
    created_at: Date;
  };
  /** A trigger on `messages` creates and reopens these rows. */
  support_tickets: { conversation_id: string; is_open: boolean; last_message_at: Date };
  support_replies: { conversation_id: string; seq: number; staff_name: string };
  /** At most one row: the progress of the latest recalculation. */
  xp_recalculation: {
    is_singleton: Generated<true>;
    last_candidate_id: string;
    processed_count: number;
    total_count: number;
    finished_at: Date | null;
  };
  daily_metrics: { date: string; metric: Metric; value: number };
  empty_searches: { date: string; activity_id: number; city_id: number; search_count: number };
}
