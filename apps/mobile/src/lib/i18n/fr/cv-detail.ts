import type { Translation } from '../translation';

export const cvDetail: Translation<'cvDetail'> = {
  title: 'CV',
  available: 'Disponible',
  noLongerAvailable: 'N’est plus disponible',
  lastActive: 'actif {{timeAgo}}',
  verifiedShifts_one: '{{count}} mission confirmée par un établissement vérifié',
  verifiedShifts_other: '{{count, number}} missions confirmées par des établissements vérifiés',
  share: 'Partager ce CV',
  shareTitle: 'CV · {{name}}',
  linkCopied: 'Lien copié',
  sections: {
    availability: 'Disponibilités',
    experience: 'Expérience',
    skills: 'Compétences',
    education: 'Formation',
  },
  dayParts: {
    morning: 'Matin',
    afternoon: 'Après-midi',
    evening: 'Soir',
    night: 'Nuit',
  },
  unavailable: {
    title: 'Indisponible pour le moment',
    message: 'Un CV n’est visible que lorsque la personne est disponible.',
    action: 'Revenir en arrière',
  },
};
