import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@onhand/core/contract/auth';
import type { Locale } from '@onhand/core/locale';
import { PRODUCT_NAME } from '@onhand/core/product';
import type { Mail } from '../../lib/ports';

interface CodeMailTexts {
  subject: (code: string) => string;
  signIn: (code: string) => string;
  emailChange: (code: string) => string;
  approvalSubject: (code: string) => string;
  approval: (code: string, newEmail: string) => string;
  validity: string;
  unrequested: string;
  unrequestedApproval: string;
}

const TEXTS: Record<Locale, CodeMailTexts> = {
  en: {
    subject: (code) => `${code} is your ${PRODUCT_NAME} code`,
    signIn: (code) => `Your ${PRODUCT_NAME} code: ${code}`,
    emailChange: (code) =>
      `To make this the email address of your ${PRODUCT_NAME} account, enter this code: ${code}`,
    approvalSubject: (code) => `${code} is your code to change your ${PRODUCT_NAME} email`,
    approval: (code, newEmail) =>
      `The code ${code} authorises moving your ${PRODUCT_NAME} account to ${newEmail}. Your current address will no longer sign in to it.`,
    validity: `The code works once and lasts ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Never give it to anyone.`,
    unrequested: 'If you did not ask for it, you can ignore this email.',
    unrequestedApproval:
      'If you did not ask for it, someone else is signed in to your account. Open Settings and sign out all other devices.',
  },
  fr: {
    subject: (code) => `${code} est votre code ${PRODUCT_NAME}`,
    signIn: (code) => `Votre code ${PRODUCT_NAME}\u00a0: ${code}`,
    emailChange: (code) =>
      `Pour associer cette adresse e-mail à votre compte ${PRODUCT_NAME}, saisissez ce code\u00a0: ${code}`,
    approvalSubject: (code) => `${code} est votre code pour changer d’e-mail sur ${PRODUCT_NAME}`,
    approval: (code, newEmail) =>
      `Le code ${code} autorise le transfert de votre compte ${PRODUCT_NAME} vers ${newEmail}. Votre adresse actuelle ne permettra plus de vous y connecter.`,
    validity: `Ce code est valable ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes, une seule fois. Ne le communiquez à personne.`,
    unrequested: 'Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.',
    unrequestedApproval:
      'Si vous ne l’avez pas demandé, quelqu’un d’autre est connecté à votre compte. Ouvrez les Réglages et déconnectez tous les autres appareils.',
  },
};

export interface CodeRecipient {
  email: string;
  /** Codes and limits of one scope are apart from those of the app's sign-in, which has none. */
  scope?: 'staff' | 'email-change' | 'email-change-approval';
  /** Binds the code to the account that requested it. */
  userId?: string;
  /** Binds an `email-change-approval` code to the address that its mail names. */
  newEmail?: string;
}

export function createCodeMail(
  { email, scope, newEmail }: CodeRecipient,
  code: string,
  locale: Locale,
): Mail {
  const texts = TEXTS[locale];
  if (newEmail) {
    const paragraphs = [texts.approval(code, newEmail), texts.validity, texts.unrequestedApproval];
    return { to: email, subject: texts.approvalSubject(code), text: paragraphs.join('\n\n') };
  }
  const instruction = scope === 'email-change' ? texts.emailChange(code) : texts.signIn(code);
  const paragraphs = [instruction, texts.validity, texts.unrequested];
  return { to: email, subject: texts.subject(code), text: paragraphs.join('\n\n') };
}
