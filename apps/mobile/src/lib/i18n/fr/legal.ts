import type { Translation } from '../translation';

export const legal: Translation<'legal'> = {
  about: 'À propos',
  titles: {
    terms: 'Conditions d’utilisation',
    privacy: 'Politique de confidentialité',
    credits: 'Crédits',
    contact: 'Contact',
  },
  consent:
    'En créant un compte, vous confirmez avoir au moins {{age}}\u00a0ans, accepter les <terms>conditions d’utilisation</terms> et avoir lu la <privacy>politique de confidentialité</privacy>.',
};
