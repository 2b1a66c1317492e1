import type { ErrorCode } from '@onhand/core/contract/errors';
import type { FieldErrorCode } from '@onhand/core/validation/field-errors';
import { defineTexts } from './page-context';

interface ErrorTexts {
  byCode: Partial<Record<ErrorCode, string>>;
  unknown: string;
  retryIn: (duration: string) => string;
  byFieldCode: Partial<Record<FieldErrorCode, (limit?: number) => string>>;
  invalidField: string;
}

export const ERROR_TEXTS = defineTexts<ErrorTexts>({
  en: {
    byCode: {
      validation_failed: 'Some values are missing or not valid.',
      invalid_code: 'Code invalid or expired.',
      rate_limited: 'Too many attempts.',
      forbidden: 'Only admins can open this page.',
      untrusted_origin: 'This form was not sent from the staff pages.',
      not_found: 'This page does not exist, has expired or was deleted.',
      revision_conflict:
        'This changed while you were reading it. Nothing was done: check it again.',
    },
    unknown: 'Something went wrong. Try again in a moment.',
    retryIn: (duration) => `Try again in ${duration}.`,
    byFieldCode: {
      required: () => 'This is required.',
      too_long: (limit) => `Use ${limit} characters at most.`,
      too_small: (limit) => `Enter ${limit} or more.`,
      too_large: (limit) => `Enter ${limit} or less.`,
      invalid_amount: () => 'Enter a whole number.',
      invalid_characters: () => 'Remove the invisible control characters.',
      invalid_email: () => 'Enter an address such as name@example.com.',
      invalid_code: () => 'Enter the six digits.',
    },
    invalidField: 'This value is not valid.',
  },
  fr: {
    byCode: {
      validation_failed: 'Certaines valeurs sont manquantes ou incorrectes.',
      invalid_code: 'Code invalide ou expiré.',
      rate_limited: 'Trop de tentatives.',
      forbidden: 'Cette page est réservée aux administrateurs.',
      untrusted_origin: 'Ce formulaire ne provient pas de l’espace équipe.',
      not_found: 'Cette page n’existe pas, a expiré ou a été supprimée.',
      revision_conflict:
        'Cet élément a changé entre-temps. Rien n’a été fait\u00a0: vérifiez-le à nouveau.',
    },
    unknown: 'Un problème est survenu. Réessayez dans un instant.',
    retryIn: (duration) => `Réessayez dans ${duration}.`,
    byFieldCode: {
      required: () => 'Ce champ est obligatoire.',
      too_long: (limit) => `${limit} caractères au maximum.`,
      too_small: (limit) => `Saisissez ${limit} ou plus.`,
      too_large: (limit) => `Saisissez ${limit} au maximum.`,
      invalid_amount: () => 'Saisissez un nombre entier.',
      invalid_characters: () => 'Retirez les caractères de contrôle invisibles.',
      invalid_email: () => 'Saisissez une adresse comme nom@exemple.fr.',
      invalid_code: () => 'Saisissez les six chiffres.',
    },
    invalidField: 'Cette valeur n’est pas valide.',
  },
});
