import type { Report } from '@onhand/core/contract/report';
import type { Locale } from '@onhand/core/locale';
import { PRODUCT_NAME } from '@onhand/core/product';
import type { Mail } from '../../lib/ports';
import type { NotificationTexts } from '../notifications/notify-user';

export const SUSPENSION_MAILS: Record<Locale, (reason: string) => Omit<Mail, 'to'>> = {
  en: (reason) => ({
    subject: `Your ${PRODUCT_NAME} account is suspended`,
    text: [
      'A member of our team has suspended your account, for this reason:',
      reason,
      'You can no longer sign in, and nobody can contact you. To contest this decision, or to have your account deleted, reply to this email.',
    ].join('\n\n'),
  }),
  fr: (reason) => ({
    subject: `Votre compte ${PRODUCT_NAME} est suspendu`,
    text: [
      'Un membre de notre équipe a suspendu votre compte, pour le motif suivant :',
      reason,
      'Vous ne pouvez plus vous connecter et personne ne peut vous contacter. Pour contester cette décision ou faire supprimer votre compte, répondez à cet e-mail.',
    ].join('\n\n'),
  }),
};

export const SUSPENSION_LIFTED_TEXTS: NotificationTexts = {
  en: {
    title: 'Your account is open again',
    body: 'We have lifted the suspension. You can sign in.',
  },
  fr: {
    title: 'Votre compte est rétabli',
    body: 'Nous avons levé la suspension. Vous pouvez vous reconnecter.',
  },
};

function createOutcomeTexts(bodies: Record<Locale, string>): NotificationTexts {
  return {
    en: { title: 'We have reviewed your report', body: bodies.en },
    fr: { title: 'Nous avons examiné votre signalement', body: bodies.fr },
  };
}

export const OUTCOME_TEXTS: Record<NonNullable<Report['outcome']>, NotificationTexts> = {
  dismissed: createOutcomeTexts({
    en: 'We are taking no action this time. Thank you for telling us.',
    fr: 'Nous ne prenons pas de mesure cette fois-ci. Merci de nous avoir prévenus.',
  }),
  content_removed: createOutcomeTexts({
    en: 'We have removed the content. Thank you for telling us.',
    fr: 'Nous avons retiré le contenu. Merci de nous avoir prévenus.',
  }),
  suspended: createOutcomeTexts({
    en: 'We have suspended the account. Thank you for telling us.',
    fr: 'Nous avons suspendu le compte. Merci de nous avoir prévenus.',
  }),
};

function createRemovalTexts(titles: Record<Locale, string>): NotificationTexts {
  return {
    en: {
      title: titles.en,
      body: 'This content broke our terms of use. To contest the decision, write to support from Settings.',
    },
    fr: {
      title: titles.fr,
      body: 'Ce contenu enfreignait nos conditions d’utilisation. Pour contester, écrivez à l’assistance depuis les réglages.',
    },
  };
}

export const REMOVAL_TEXTS: Record<Report['kind'], NotificationTexts> = {
  cv: createRemovalTexts({
    en: 'We removed part of your CV',
    fr: 'Nous avons retiré une partie de votre CV',
  }),
  business: createRemovalTexts({
    en: 'We removed the names on your profile',
    fr: 'Nous avons retiré les noms de votre profil',
  }),
  thread: createRemovalTexts({
    en: 'We removed your messages from a conversation',
    fr: 'Nous avons retiré vos messages d’une conversation',
  }),
  offer: createRemovalTexts({
    en: 'We removed one of your offers',
    fr: 'Nous avons retiré une de vos offres',
  }),
};
