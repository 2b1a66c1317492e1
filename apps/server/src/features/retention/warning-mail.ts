import type { User } from '@onhand/core/contract/account';
import type { Locale } from '@onhand/core/locale';
import { PRODUCT_NAME } from '@onhand/core/product';
import type { Config } from '../../lib/config';
import type { Mail } from '../../lib/ports';

export const NOTICE_DAYS = 30;

const TEMPLATES: Record<Locale, (signInUrl: string) => Omit<Mail, 'to'>> = {
  en: (signInUrl) => ({
    subject: `Your ${PRODUCT_NAME} account will be deleted in ${NOTICE_DAYS} days`,
    text: [
      `You have not used ${PRODUCT_NAME} for two years, so we will delete your account and its data in ${NOTICE_DAYS} days.`,
      `To keep it, sign in before then:\n${signInUrl}`,
      'Otherwise, you have nothing to do.',
    ].join('\n\n'),
  }),
  fr: (signInUrl) => ({
    subject: `Votre compte ${PRODUCT_NAME} sera supprimé dans ${NOTICE_DAYS} jours`,
    text: [
      `Vous n’avez pas utilisé ${PRODUCT_NAME} depuis deux ans. Nous supprimerons donc votre compte et ses données dans ${NOTICE_DAYS} jours.`,
      `Pour le conserver, connectez-vous d’ici là :\n${signInUrl}`,
      'Sinon, vous n’avez rien à faire.',
    ].join('\n\n'),
  }),
};

export function createWarningMail(config: Config, user: User): Mail {
  return { to: user.email, ...TEMPLATES[user.locale](`${config.publicUrl}/sign-in`) };
}
