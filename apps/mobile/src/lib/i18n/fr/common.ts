import type { Translation } from '../translation';

export const common: Translation<'common'> = {
  back: 'Retour',
  cancel: 'Annuler',
  clear: 'Effacer',
  close: 'Fermer',
  continue: 'Continuer',
  done: 'Terminé',
  save: 'Enregistrer',
  retry: 'Réessayer',
  loading: 'Chargement',
  loadFailed: 'Chargement impossible',
  removeItem: 'Retirer {{label}}',
  xp: '{{xp, number}} XP',
  xpGain: '+{{xp, number}} XP',
  offline: {
    title: 'Hors ligne',
    message: 'Ces informations peuvent dater.',
  },
  discard: {
    title: 'Abandonner vos modifications\u00a0?',
    message: 'Vos modifications n’ont pas été enregistrées.',
    confirm: 'Abandonner',
    cancel: 'Continuer à modifier',
  },
  time: {
    justNow: 'à l’instant',
    ago: 'il y a {{duration}}',
    minutes: '{{value}}\u00a0min',
    hours: '{{value}}\u00a0h',
    days: '{{value}}\u00a0j',
  },
  tabs: {
    label: 'Menu principal',
    search: 'Profils',
    home: 'Accueil',
    'my-cv': 'Mon CV',
    messages: 'Messages',
    settings: 'Réglages',
    withUnread_one: '{{label}}, {{count}} non lu',
    withUnread_other: '{{label}}, {{count}} non lus',
  },
  notFound: {
    title: 'Page introuvable',
    message: 'Le lien est peut-être incomplet ou trop ancien.',
    action: 'Revenir à l’accueil',
  },
  update: {
    message: 'Une nouvelle version est prête.',
    action: 'Mettre à jour',
    dismiss: 'Plus tard',
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Cet écran n’a pas pu s’afficher. Vérifiez votre connexion et réessayez.',
  },
};
