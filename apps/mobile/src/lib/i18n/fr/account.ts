import type { Translation } from '../translation';

export const account: Translation<'account'> = {
  privacy: 'Confidentialité',
  download: {
    title: 'Télécharger mes données',
    hint: 'Tout ce que nous conservons sur vous, en un fichier',
  },
  deletion: {
    title: 'Supprimer le compte',
    confirmTitle: 'Supprimer votre compte\u00a0?',
    erased: {
      seeker:
        'Votre CV, votre photo et vos XP sont effacés immédiatement, et les recruteurs ne vous voient plus. C’est définitif.',
      recruiter:
        'Votre établissement et tout ce que vous avez enregistré sont effacés immédiatement. C’est définitif.',
    },
    kept: 'Vos interlocuteurs pourront lire vos échanges encore 30 jours, sans votre nom.',
    confirm: 'Supprimer définitivement',
    done: 'Votre compte a été supprimé',
  },
};
