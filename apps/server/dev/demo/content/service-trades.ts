import type { Trade } from './trade';

export const SERVICE_TRADES: Trade[] = [
  {
    sharePct: 5,
    activityNames: ['Cleaner', 'Room attendant', 'Domestic helper', 'Window cleaner'],
    maxHourlyPay: 15,
    schedule: 'daytime',
    employers: [
      'Propreté Azurine',
      'Hôtel des Trois Platanes',
      'Maison Nette et Claire',
      'Résidence Belle Escale',
      'Services Plumeau',
    ],
    duties: [
      'Entretien de bureaux avant l’arrivée des équipes.',
      'Remise en état de 15 chambres par jour.',
      'Ménage et repassage chez des particuliers.',
      'Nettoyage des vitres et des parties communes.',
      'Gestion du linge et des produits d’entretien.',
    ],
    diplomas: ['CAP Agent de propreté et d’hygiène'],
    school: 'Lycée professionnel des Aulnes',
    openingSentences: {
      fr: [
        'J’aime laisser derrière moi un lieu propre, jusque dans les coins.',
        'Je travaille vite, avec méthode et discrétion.',
      ],
      en: ['I work quickly and discreetly, and I never skip the corners.'],
    },
  },
  {
    sharePct: 4,
    activityNames: ['Babysitter', 'Youth activity leader', 'Tutor', 'Nursery assistant'],
    maxHourlyPay: 16,
    schedule: 'daytime',
    employers: [
      'Particuliers',
      'Centre de loisirs des Écureuils',
      'Les Petits Cerfs-volants',
      'Association Coup de Crayon',
      'Crèche des Trois Lutins',
    ],
    duties: [
      'Sorties d’école, goûter et devoirs.',
      'Jeux et ateliers créatifs en petit groupe.',
      'Repas, bain et coucher.',
      'Sorties au parc et à la bibliothèque.',
      'Point quotidien avec les parents.',
    ],
    diplomas: [
      'CAP Accompagnant éducatif petite enfance',
      'Bac pro Animation enfance et personnes âgées',
    ],
    school: 'Institut des Glycines',
    openingSentences: {
      fr: [
        'Avec les enfants, j’ai de la patience et toujours une idée de jeu.',
        'J’aime voir un enfant prendre confiance en lui.',
      ],
      en: ['I am patient with children and can look after them in English.'],
    },
  },
  {
    sharePct: 2,
    activityNames: ['Security guard', 'Door supervisor', 'Fire safety officer'],
    maxHourlyPay: 17,
    schedule: 'late',
    employers: [
      'Vigie Sécurité Privée',
      'Halle des Congrès du Parc',
      'Les Galeries du Passage',
      'Sûreté Bellerive',
      'Festival des Lanternes Bleues',
    ],
    duties: [
      'Contrôle des accès et filtrage.',
      'Rondes de nuit et tenue de la main courante.',
      'Gestion des files d’attente.',
      'Vérification des équipements de sécurité.',
      'Premiers secours et exercices d’évacuation.',
    ],
    diplomas: ['CAP Agent de sécurité', 'Bac pro Métiers de la sécurité'],
    school: 'Lycée professionnel des Aulnes',
    openingSentences: {
      fr: [
        'Je règle la plupart des situations par le dialogue.',
        'Vigilance et courtoisie vont ensemble dans mon métier.',
      ],
      en: ['I settle most situations by talking calmly.'],
    },
  },
  {
    sharePct: 2,
    activityNames: [
      'Labourer',
      'Painter and decorator',
      'Maintenance worker',
      'Gardener',
      'Electrician',
      'Plumber',
    ],
    maxHourlyPay: 20,
    schedule: 'daytime',
    employers: [
      'Rénovation Bellerive',
      'Bâti Cormoran',
      'Atelier Fil à Plomb',
      'Régie des Acacias',
      'Multiservices du Faubourg',
    ],
    duties: [
      'Rénovation d’appartements occupés.',
      'Préparation et nettoyage des chantiers.',
      'Petits dépannages dans des copropriétés.',
      'Entretien des extérieurs.',
      'Finitions et levée des réserves.',
    ],
    diplomas: ['CAP Interventions en maintenance technique des bâtiments'],
    school: 'CFA du bâtiment des Carrières',
    openingSentences: {
      fr: [
        'J’aime le travail bien fini et je laisse un chantier propre.',
        'J’ai mes outils et je sais faire un peu de tout.',
      ],
      en: ['I bring my own tools and leave a clean site.'],
    },
  },
];
