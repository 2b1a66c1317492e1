import type { Role } from '@onhand/core/contract/endpoint';
import type { Locale } from '@onhand/core/locale';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    role: Role;
    locale: Locale;
    notifications_enabled: Generated<boolean>;
    created_at: Date;
    /** Accurate to a day. Unlike that of a session, it outlives sign-out and expiry. */
    last_used_at: Generated<Date>;
    deletion_warned_at: Date | null;
  };
  sessions: {
    id: Generated<string>;
    user_id: string;
    created_at: Date;
    last_used_at: Date;
    client_name: string | null;
    system_name: string | null;
    is_mobile: Generated<boolean>;
  };
  expired_sessions: { id: string; user_id: string };
  linked_emails: {
    email_hash: string;
    /** The same address, as the subject of a rate limit. */
    rate_limit_hash: string;
    /** Shared by the addresses that changes of email have linked. */
    group_id: string;
    /** The last account that changed from or to this address. Null once it is deleted. */
    user_id: string | null;
    expires_at: Date;
  };
  legal_versions: { version: string; terms: string; privacy: string };
  legal_acceptances: { user_id: string; version: string; minimum_age: number; accepted_at: Date };
  sign_in_codes: {
    email_hash: string;
    code_hash: string;
    failed_attempt_count: number;
    expires_at: Date;
  };
  rate_limit_events: { id: Generated<number>; key: string; expires_at: Date };
}
