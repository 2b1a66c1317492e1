import type { Translation } from '../translation';

export const availability: Translation<'availability'> = {
  title: 'Absences et imprévus',
  presets: {
    freeTonight: 'Libre ce soir',
    notSaturday: 'Pas ce samedi',
  },
  otherDates: 'Autre…',
  setReturnDate: 'Choisir une date de retour',
  laterDate: 'Plus tard…',
  invalidDate: 'Choisissez une date à venir, dans moins d’un an.',
  kind: 'Type de changement',
  kinds: {
    away: 'En pause',
    blocked: 'Pas libre',
    free: 'Libre',
  },
  hints: {
    away: 'Votre CV est masqué dès maintenant et revient le jour choisi.',
    blocked: 'Vous n’apparaissez pas dans les recherches sur ce créneau. Votre CV reste visible.',
    free: 'S’ajoute à vos horaires habituels, pour ce jour seulement.',
  },
  dateLabels: {
    away: 'De retour le',
    blocked: 'Pas libre le',
    free: 'Libre le',
  },
  titles: {
    away: 'En pause jusqu’au {{date}}',
    blocked: 'Pas libre le {{date}}',
    free: 'Libre le {{date}}',
  },
  wholeDay: 'Toute la journée',
  returnHint: 'Retirez la pause pour revenir plus tôt',
};
