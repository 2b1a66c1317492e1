import type { Translation } from '../translation';

export const catalog: Translation<'catalog'> = {
  activity: {
    title: 'Métier',
    search: 'Rechercher un métier',
    empty: 'Essayez un autre mot, ou effacez la recherche pour parcourir les secteurs.',
  },
  city: {
    title: 'Ville',
    search: 'Rechercher une ville',
    empty: 'Vérifiez l’orthographe, ou essayez une ville voisine plus grande.',
  },
  noMatch: 'Aucun résultat',
  selection: '{{selectedCount}} choix sur {{maxCount}}',
  selectionFull:
    '{{selectedCount}} choix sur {{maxCount}}. Retirez-en un pour en ajouter un autre.',
  nearMe: {
    label: 'Autour de moi',
    denied:
      'La localisation est désactivée pour cette application. Autorisez-la dans vos réglages, ou saisissez une ville.',
    failed: 'Votre position est introuvable. Réessayez, ou saisissez une ville.',
  },
};
