import type { PushData } from '@onhand/core/contract/device';
import type { Generated } from 'kysely';

export interface NotificationTables {
  devices: {
    session_id: string;
    push_token: string;
    /** One unchecked receipt is enough to learn that the token is unregistered. */
    receipt_id: string | null;
    receipt_due_at: Date | null;
  };
  pending_notifications: {
    id: Generated<number>;
    user_id: string;
    sender_id: string | null;
    title: string;
    body: string;
    data: PushData;
    created_at: Date;
  };
}
