import type { User } from '@onhand/core/contract/account';
import { sql } from 'kysely';
import type { CompleteRow } from '../../db/bulk';
import type { Job } from '../../lib/jobs';
import type { Services } from '../../lib/services';
import { isContactBlocked } from '../blocks/find-blocks';

const MAX_DELIVERY_ATTEMPTS = 10;

/** A condition on `users`. */
export const IS_NOTIFIABLE = sql<boolean>`users.notifications_enabled
  and not exists (select from suspensions where suspensions.user_id = users.id)`;

export type PendingNotification = CompleteRow<'pending_notifications'> &
  Pick<User, 'email' | 'locale'>;

export type DeliveryJob = Job<{ notificationId: number }>;

/** Checks the setting and blocks again, since either can change while the job waits. */
async function findDeliverableNotification(
  services: Services,
  notificationId: number,
): Promise<PendingNotification | undefined> {
  const notification = await services.db
    .selectFrom('pending_notifications')
    .innerJoin('users', 'users.id', 'pending_notifications.user_id')
    .selectAll('pending_notifications')
    .select(['users.email', 'users.locale'])
    .where('pending_notifications.id', '=', notificationId)
    .where(IS_NOTIFIABLE)
    .executeTakeFirst();
  if (!notification?.sender_id) return notification;
  const { user_id, sender_id } = notification;
  return (await isContactBlocked(services, user_id, [sender_id])) ? undefined : notification;
}

/** The queue retries the job if `deliver` rejects. */
export function defineDeliveryJob(
  name: string,
  deliver: (services: Services, notification: PendingNotification) => Promise<void>,
): DeliveryJob {
  return {
    name,
    maxAttempts: MAX_DELIVERY_ATTEMPTS,
    async run(services, { notificationId }) {
      const notification = await findDeliverableNotification(services, notificationId);
      if (notification) await deliver(services, notification);
      await services.db
        .deleteFrom('pending_notifications')
        .where('id', '=', notificationId)
        .execute();
    },
  };
}
