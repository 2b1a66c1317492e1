import type { Translation } from '../translation';

export const insights: Translation<'insights'> = {
  title: 'Votre visibilité',
  link: 'Vues et appels',
  views: {
    summary_one: '{{count, number}} vue en 7 jours',
    summary_other: '{{count, number}} vues en 7 jours',
    chart: 'Vues par jour',
    day_one: '{{date}}\u00a0: {{count, number}} vue',
    day_other: '{{date}}\u00a0: {{count, number}} vues',
    note: 'Chaque personne compte une fois par jour et reste anonyme. Vos propres visites ne comptent pas.',
  },
  reveals: {
    title: 'Qui a obtenu votre numéro',
    empty: 'Aucun recruteur n’a obtenu votre numéro récemment.',
    unnamed: 'Recruteur sans nom d’établissement',
    verified: 'Vérifié',
    settings: 'Modifier mes réglages d’appel',
  },
  preview: {
    link: 'Aperçu côté recruteur',
    title: 'Ce que voient les recruteurs',
    visible:
      'Tout le monde peut lire ce CV. Les numéros et e-mails présents dans vos textes sont masqués.',
    hidden:
      'Votre CV est masqué. Seuls les recruteurs à qui vous avez répondu peuvent encore le lire.',
    missingName: 'Prénom',
  },
  ranking: {
    title: 'Les règles du classement',
    order: {
      title: 'Les XP décident de l’ordre',
      text: 'Chaque métier a sa liste dans chaque ville, avec les seules personnes disponibles.',
    },
    ties: {
      title: 'À égalité, la dernière visite compte',
      text: 'La dernière personne à avoir utilisé l’application passe devant. Ensuite, un numéro de compte tiré au hasard décide.',
    },
    fairness: {
      title: 'Le classement ne s’achète pas',
      text: 'Aucune mise en avant payante. Les règles ci-dessous sont les mêmes pour tous.',
    },
    points: 'Vos XP',
    perItem: '{{xp, number}}\u00a0XP chacune, jusqu’à {{maxAwardCount}}',
    streak: 'Récompenses de série',
    streakRule:
      '{{xp, number}}\u00a0XP pour {{dayCount}} jours d’affilée, jusqu’à {{maxAwardCount}} fois',
    bonus: 'Autres récompenses',
    bonusRule: 'Accordées par notre équipe, jamais vendues',
    note: 'Vider une rubrique retire ses XP. Si les règles changent, tous les CV sont recalculés et les récompenses restent acquises.',
  },
};
