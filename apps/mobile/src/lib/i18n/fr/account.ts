import type { Translation } from '../translation';

export const account: Translation<'account'> = {
  privacy: 'Confidentialité',
  security: 'Sécurité',
  devices: {
    title: 'Appareils connectés',
    introduction: 'Déconnectez tout appareil perdu ou que vous ne reconnaissez pas.',
    onlyDevice: 'Votre compte n’est ouvert nulle part ailleurs.',
    name: '{{client}} sur {{system}}',
    unknown: 'Appareil inconnu',
    current: 'Cet appareil',
    lastUse: 'Utilisé {{time}}',
    signOutOne: 'Déconnecter {{name}}',
    signOutOthers: 'Déconnecter les autres appareils',
    confirmOne: 'Déconnecter {{name}}\u00a0?',
    confirmOthers: 'Déconnecter les autres appareils\u00a0?',
    confirmMessage:
      'Les messages et les notifications s’y arrêtent aussitôt. Les modifications non synchronisées sont perdues.',
    confirm: 'Déconnecter',
    done: 'Déconnexion effectuée',
  },
  download: {
    title: 'Télécharger mes données',
    hint: 'Tout ce que nous conservons sur vous, en un fichier',
  },
  deletion: {
    title: 'Supprimer le compte',
    confirmTitle: 'Supprimer votre compte\u00a0?',
    erased: {
      seeker:
        'Votre CV, votre photo et vos XP seront effacés immédiatement, et les recruteurs ne vous verront plus. C’est définitif.',
      recruiter:
        'La fiche de votre établissement et tout ce que vous avez enregistré seront effacés immédiatement. C’est définitif.',
    },
    kept: 'Vos interlocuteurs pourront lire vos échanges encore 30 jours, sans votre nom.',
    confirm: 'Supprimer définitivement',
    done: 'Votre compte a été supprimé',
  },
};
