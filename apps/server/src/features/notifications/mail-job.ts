import type { Locale } from '@onhand/core/locale';
import { PRODUCT_NAME } from '@onhand/core/product';
import type { Config } from '../../lib/config';
import type { Mail } from '../../lib/ports';
import { sendMailUnlessRejected } from '../../lib/send-mail';
import { defineDeliveryJob, type PendingNotification } from './pending-notifications';
import { createUnsubscribeUrl } from './unsubscribe-token';

const LINK_LABELS: Record<Locale, { open: string; unsubscribe: string }> = {
  en: { open: `Open ${PRODUCT_NAME}:`, unsubscribe: 'Turn off notifications:' },
  fr: { open: `Ouvrir ${PRODUCT_NAME} :`, unsubscribe: 'Désactiver les notifications :' },
};

function createNotificationMail(config: Config, notification: PendingNotification): Mail {
  const labels = LINK_LABELS[notification.locale];
  const unsubscribeUrl = createUnsubscribeUrl(config, notification.user_id);
  return {
    to: notification.email,
    subject: notification.title,
    text: [
      notification.body,
      `${labels.open}\n${config.publicUrl}${notification.data.path}`,
      `${labels.unsubscribe}\n${unsubscribeUrl}`,
    ].join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  };
}

/** Each mail has its own job, so that a retry repeats no other mail. */
export const sendMailJob = defineDeliveryJob(
  { name: 'send_mail', batchSize: 1 },
  async (services, [notification]) => {
    if (!notification) return;
    await sendMailUnlessRejected(services, createNotificationMail(services.config, notification));
  },
);
