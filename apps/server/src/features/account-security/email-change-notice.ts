import type { Locale } from '@onhand/core/locale';
import { PRODUCT_NAME } from '@onhand/core/product';
import type { Job } from '../../lib/jobs';
import type { Mail } from '../../lib/ports';
import { sendMailUnlessRejected } from '../../lib/send-mail';

const TEMPLATES: Record<Locale, (contactUrl: string) => Omit<Mail, 'to'>> = {
  en: (contactUrl) => ({
    subject: `The email of your ${PRODUCT_NAME} account has changed`,
    text: [
      'Your account now uses another email address. This one no longer signs in to it.',
      `If you did not make this change, contact us at once:\n${contactUrl}`,
    ].join('\n\n'),
  }),
  fr: (contactUrl) => ({
    subject: `L’e-mail de votre compte ${PRODUCT_NAME} a changé`,
    text: [
      'Votre compte utilise désormais une autre adresse e-mail. Celle-ci ne permet plus de s’y connecter.',
      `Si vous n’êtes pas à l’origine de ce changement, contactez-nous sans attendre :\n${contactUrl}`,
    ].join('\n\n'),
  }),
};

export const sendEmailChangeNoticeJob: Job<{ previousEmail: string; locale: Locale }> = {
  name: 'send_email_change_notice',
  run(services, { previousEmail, locale }) {
    const content = TEMPLATES[locale](`${services.config.publicUrl}/about/contact`);
    return sendMailUnlessRejected(services, { to: previousEmail, ...content });
  },
};
