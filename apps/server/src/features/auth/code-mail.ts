import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@onhand/core/contract/auth';
import type { Locale } from '@onhand/core/locale';
import { PRODUCT_NAME } from '@onhand/core/product';
import type { Mail } from '../../lib/ports';

type CodePurpose = 'sign-in' | 'email-change';

const TEMPLATES: Record<Locale, (code: string, purpose: CodePurpose) => Omit<Mail, 'to'>> = {
  en: (code, purpose) => ({
    subject: `${code} is your ${PRODUCT_NAME} code`,
    text: [
      purpose === 'email-change'
        ? `To make this the email address of your ${PRODUCT_NAME} account, enter this code: ${code}`
        : `Your ${PRODUCT_NAME} code: ${code}`,
      `It works once and lasts ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Never give it to anyone.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  }),
  fr: (code, purpose) => ({
    subject: `${code} est votre code ${PRODUCT_NAME}`,
    text: [
      purpose === 'email-change'
        ? `Pour associer cette adresse e-mail à votre compte ${PRODUCT_NAME}, saisissez ce code : ${code}`
        : `Votre code ${PRODUCT_NAME} : ${code}`,
      `Il est valable ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes, une seule fois. Ne le communiquez à personne.`,
      'Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.',
    ].join('\n\n'),
  }),
};

export function createCodeMail(
  to: string,
  code: string,
  locale: Locale,
  purpose: CodePurpose,
): Mail {
  return { to, ...TEMPLATES[locale](code, purpose) };
}
