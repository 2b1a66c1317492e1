import type { Translation } from '../translation';

export const home: Translation<'home'> = {
  greeting: 'Bonjour {{name}}',
  greetingWithoutName: 'Bonjour',
  editIdentity: 'Modifier votre prénom et votre photo',
  availability: {
    on: 'Je suis disponible',
    off: 'Je suis indisponible',
    updating: 'Mise à jour…',
    visible_one: 'Les recruteurs vous voient dans {{count}} liste',
    visible_other: 'Les recruteurs vous voient dans {{count}} listes',
    hidden: 'Votre CV est masqué. Activez pour le rendre public.',
    incomplete: 'CV masqué. Il manque\u00a0: {{missingItems}}',
    unsynced: 'CV masqué jusqu’à l’envoi de vos modifications',
    stillVisible: 'Votre CV est toujours visible par les recruteurs',
    stillHidden: 'Votre CV est toujours masqué',
  },
  idle: {
    title: 'Votre CV a été mis en pause',
    message:
      'Après {{dayCount}} jours sans visite, nous l’avons masqué aux recruteurs. Vos XP sont intacts.',
    action: 'Je suis de nouveau disponible',
  },
  missing: { identity: 'prénom', activities: 'métier', locations: 'ville' },
  streak: {
    none: 'Revenez chaque jour pour lancer une série',
    days_one: '{{count}} jour d’activité',
    days_other: '{{count}} jours d’affilée',
    reward: 'encore {{remainingDayCount}} pour +{{xp, number}}\u00a0XP',
  },
  rank: {
    title: 'Votre classement',
    position: 'N°\u00a0{{position, number}} {{stack}}',
    wouldBePosition: 'Vous seriez n°\u00a0{{position, number}} {{stack}}',
    top: 'En tête de liste',
    behind: 'À {{xp, number}}\u00a0XP du n°\u00a0{{position, number}}',
    tied: 'Autant d’XP que le n°\u00a0{{position, number}}',
    seeAll: 'Voir vos {{rankCount}} classements',
    explanation:
      'Les recruteurs voient d’abord les CV qui ont le plus d’XP. À égalité, la dernière personne active passe devant.',
    hidden: 'Votre CV est masqué. Voici le classement que vous auriez s’il était visible.',
    emptyTitle: 'Pas encore de classement',
    emptyMessage: 'Choisissez un métier et une ville pour connaître votre classement.',
    editCv: 'Améliorer mon CV',
  },
  nextSteps: {
    title: 'Gagnez des places',
    effect: 'Vous passez n°\u00a0{{position, number}} dans la liste {{stack}}',
    wouldBeEffect: 'Vous passeriez n°\u00a0{{position, number}} dans la liste {{stack}}',
  },
  steps: {
    identity: { title: 'Ajoutez une photo', hint: 'Un visage sur votre prénom' },
    activities: { title: 'Choisissez un métier', hint: 'Ce que vous savez faire' },
    locations: { title: 'Choisissez une ville', hint: 'Là où vous pouvez travailler' },
    contracts: { title: 'Choisissez vos contrats', hint: 'CDI, CDD, extra…' },
    salary: { title: 'Indiquez votre salaire', hint: 'Par heure, par mois ou par an' },
    skills: { title: 'Ajoutez 3 compétences', hint: 'Piochez dans les suggestions' },
    experiences: { title: 'Ajoutez une expérience', hint: 'Le bénévolat compte' },
    education: { title: 'Ajoutez une formation', hint: 'Même courte' },
    motivation: { title: 'Écrivez votre motivation', hint: 'Deux ou trois phrases' },
    slots: { title: 'Indiquez vos horaires', hint: 'Pour qu’on vous trouve dès ce soir' },
  },
};
