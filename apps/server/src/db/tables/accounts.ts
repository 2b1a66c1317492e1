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
  };
  sessions: {
    id: Generated<string>;
    user_id: string;
    created_at: Date;
    last_used_at: Date;
  };
  sign_in_codes: {
    email_hash: string;
    code_hash: string;
    failed_attempt_count: number;
    expires_at: Date;
  };
  rate_limit_events: { id: Generated<number>; key: string; expires_at: Date };
}
