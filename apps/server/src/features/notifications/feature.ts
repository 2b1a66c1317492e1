import { deviceEndpoints } from '@onhand/core/contract/device';
import { addMilliseconds, DAY_MS } from '@onhand/core/durations';
import { runTransaction } from '../../db/transaction';
import { defineRoute } from '../../http/route';
import type { Feature } from '../../lib/feature';
import { listActiveDevices, registerDevice, unregisterDevice } from './devices';
import { sendMailJob } from './mail-job';
import { checkPushReceiptsJob, sendPushJob } from './push-jobs';
import { registerUnsubscribeRoutes } from './unsubscribe-routes';

/** Longer than the queue retries a mail. */
const PENDING_RETENTION_MS = DAY_MS;

export const notificationsFeature: Feature = {
  routes: [
    defineRoute(deviceEndpoints.registerDevice, ({ services, session, body }) =>
      runTransaction(services, (context) => registerDevice(context, session.id, body.push_token)),
    ),

    defineRoute(deviceEndpoints.unregisterDevice, ({ services, session }) =>
      unregisterDevice(services.db, session.id),
    ),
  ],

  jobs: [
    sendPushJob,
    sendMailJob,
    checkPushReceiptsJob,
    {
      name: 'delete_undelivered_notifications',
      schedule: '15 * * * *',
      async run({ db, clock }) {
        const cutoff = addMilliseconds(clock.now(), -PENDING_RETENTION_MS);
        await db.deleteFrom('pending_notifications').where('created_at', '<=', cutoff).execute();
      },
    },
  ],

  registerPlugin: registerUnsubscribeRoutes,

  async exportUserData(services, user) {
    const devices = await listActiveDevices(services, [user.id]);
    return { push_tokens: devices.map((device) => device.push_token) };
  },

  // A notification queued during the deletion finds no recipient, and its job erases it.
  async eraseUserData({ db }, user) {
    await db
      .deleteFrom('pending_notifications')
      .where((builder) => builder.or({ user_id: user.id, sender_id: user.id }))
      .execute();
  },
};
