import type { Translation } from '../translation';

export const settings: Translation<'settings'> = {
  title: 'Réglages',
  account: {
    title: 'Compte',
    seeker: 'Compte candidat',
    recruiter: 'Compte recruteur',
    signIn: 'Se connecter',
    signInHint: 'Pour contacter des candidats ou publier votre CV',
    signOut: 'Se déconnecter',
  },
  language: {
    title: 'Langue',
  },
};
