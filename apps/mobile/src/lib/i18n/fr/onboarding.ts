import type { Translation } from '../translation';

export const onboarding: Translation<'onboarding'> = {
  invitation: {
    title: 'Soyez visible en une minute',
    identity: 'Votre prénom',
    activities: 'Vos métiers',
    locations: 'Vos villes',
    done: '{{step}}\u00a0: c’est fait',
    start: 'Commencer',
    resume: 'Reprendre',
  },
  step: 'Étape {{position}} sur {{stepCount}}',
  leave: 'Terminer plus tard',
  import: 'J’ai déjà un CV',
  required: {
    identity: 'Indiquez votre prénom pour continuer.',
    activities: 'Choisissez au moins un métier pour continuer.',
    locations: 'Choisissez au moins une ville pour continuer.',
  },
  rank: {
    title: 'Bravo {{name}}',
    visible: 'Les recruteurs peuvent vous trouver',
    hidden: 'Votre classement dès que votre CV sera visible',
    position: 'N°\u00a0{{position, number}}',
    unsynced:
      'Vos réponses sont enregistrées sur cet appareil. Votre classement s’affichera après leur envoi.',
  },
  slots: {
    hint: 'Sans horaires, vous n’apparaissez pas dans les recherches pour ce soir. Vous pourrez les ajuster plus tard.',
    full: 'Un CV ne peut pas contenir autant de créneaux. Retirez d’abord un choix.',
  },
};
