import type { Translation } from '../translation';

export const saved: Translation<'saved'> = {
  browse: 'Trouver quelqu’un',
  marks: { contacted: 'Contacté', shortlisted: 'Favori' },
  shortlist: {
    title: 'Profils',
    availableCount_one: '{{count}} disponible sur {{total}}',
    availableCount_other: '{{count}} disponibles sur {{total}}',
    add: 'Ajouter {{name}} aux favoris',
    added: '{{name}} est dans vos favoris',
    remove: 'Retirer {{name}} des favoris',
    removeTitle: 'Retirer {{name}}\u00a0?',
    removeMessage: 'Votre note privée sera effacée aussi.',
    removeConfirm: 'Retirer',
    emptyTitle: 'Aucun profil en favori',
    emptyMessage:
      'Touchez le marque-page d’un CV. Vous verrez ici qui est disponible quand vous en aurez besoin.',
  },
  note: {
    add: 'Ajouter une note privée',
    label: 'Note privée',
    hint: 'Personne d’autre ne peut la lire.',
  },
  searches: {
    title: 'Alertes',
    withNew_one: 'Alertes · {{count}} nouveau',
    withNew_other: 'Alertes · {{count}} nouveaux',
    alertMe: 'M’alerter',
    alertOn: 'Alerte active',
    saved: 'Alerte créée. Nous vous signalerons les nouveaux profils, une fois par jour au plus.',
    delete: 'Supprimer cette alerte',
    newMatch: 'Disponible depuis peu',
    emptyTitle: 'Aucune alerte',
    emptyMessage:
      'Touchez «\u00a0M’alerter\u00a0» dans une recherche pour savoir quand un nouveau profil est disponible.',
  },
};
