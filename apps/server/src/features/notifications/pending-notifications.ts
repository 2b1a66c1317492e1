import type { User } from '@onhand/core/contract/account';
import { sql } from 'kysely';
import { type CompleteRow, isAnyOf } from '../../db/bulk';
import type { Job } from '../../lib/jobs';
import type { Services } from '../../lib/services';
import { isContactBlocked } from '../blocks/find-blocks';

const MAX_DELIVERY_ATTEMPTS = 10;

/** A condition on `users`. */
export const IS_NOTIFIABLE = sql<boolean>`users.notifications_enabled
  and not exists (select from suspensions where suspensions.user_id = users.id)`;

export type PendingNotification = CompleteRow<'pending_notifications'> &
  Pick<User, 'email' | 'locale'>;

/** A job that was queued by release 0.1.0 has one `notificationId`. */
type DeliveryPayload = { notificationIds: number[] } | { notificationId: number };

export interface DeliveryJob extends Job<DeliveryPayload> {
  /** The most notifications that one job delivers. */
  batchSize: number;
}

/** Checks the setting and blocks again, since either can change while the job waits. */
async function listDeliverableNotifications(
  services: Services,
  notificationIds: number[],
): Promise<PendingNotification[]> {
  const notifications = await services.db
    .selectFrom('pending_notifications')
    .innerJoin('users', 'users.id', 'pending_notifications.user_id')
    .selectAll('pending_notifications')
    .select(['users.email', 'users.locale'])
    .where(isAnyOf('pending_notifications.id', notificationIds))
    .where(IS_NOTIFIABLE)
    .orderBy('pending_notifications.id')
    .execute();
  const deliverableNotifications: PendingNotification[] = [];
  for (const notification of notifications) {
    const { user_id, sender_id } = notification;
    const isBlocked = sender_id && (await isContactBlocked(services, user_id, [sender_id]));
    if (!isBlocked) deliverableNotifications.push(notification);
  }
  return deliverableNotifications;
}

/** If `deliver` rejects, the queue retries the job with its whole batch. */
export function defineDeliveryJob(
  options: Pick<DeliveryJob, 'name' | 'batchSize'>,
  deliver: (services: Services, notifications: PendingNotification[]) => Promise<void>,
): DeliveryJob {
  return {
    ...options,
    maxAttempts: MAX_DELIVERY_ATTEMPTS,
    async run(services, payload) {
      const ids = 'notificationIds' in payload ? payload.notificationIds : [payload.notificationId];
      await deliver(services, await listDeliverableNotifications(services, ids));
      await services.db.deleteFrom('pending_notifications').where(isAnyOf('id', ids)).execute();
    },
  };
}
