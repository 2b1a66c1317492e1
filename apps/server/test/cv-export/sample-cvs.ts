import { randomUUID } from 'node:crypto';
import type { CvContent } from '@onhand/core/cv/content';
import { CV_LIMITS } from '@onhand/core/cv/limits';

function createSlot(weekday: number, start_time: string, end_time: string) {
  return { id: randomUUID(), weekday, start_time, end_time, ends_next_day: end_time < start_time };
}

export const TYPICAL_CV: CvContent = {
  first_name: 'Inès',
  phone: '+33612345678',
  allow_phone: true,
  activity_ids: [1, 4],
  city_ids: [2996944, 2968254],
  contract_types: ['long_term', 'short_term'],
  salary_amount: 12.5,
  salary_period: 'hour',
  skills: [
    'Service en salle',
    'Cocktails',
    'Anglais',
    'Permis B',
    'Latte art',
    'Logiciel Zelty',
    'Encaissement',
  ],
  motivation:
    'Cinq ans de service en brasserie m’ont appris à garder le sourire pendant le coup de feu. Je cherche une équipe soudée, le soir et le week-end, et je peux commencer dès cette semaine.',
  experiences: [
    {
      id: randomUUID(),
      title: 'Cheffe de rang',
      employer: 'Brasserie des Canuts',
      start_month: '2023-09',
      end_month: null,
      description:
        'Responsable d’un rang de 40 couverts, midi et soir. Conseil sur les vins, encaissement et formation des nouveaux commis.',
    },
    {
      id: randomUUID(),
      title: 'Barmaid',
      employer: 'Le Perchoir Bleu',
      start_month: '2021-06',
      end_month: '2023-08',
      description: '• Création de la carte des cocktails\n• Fermeture de la caisse',
    },
    {
      id: randomUUID(),
      title: 'Serveuse',
      employer: 'Camping des Pins',
      start_month: '2020-07',
      end_month: '2020-07',
      description: '',
    },
  ],
  education: [
    {
      id: randomUUID(),
      title: 'Mention complémentaire Barman',
      school: 'CFA de la Gastronomie',
      year: 2021,
    },
    {
      id: randomUUID(),
      title: 'Bac pro Commercialisation et services en restauration',
      school: 'Lycée Rabelais',
      year: 2020,
    },
  ],
  slots: [
    createSlot(1, '18:00', '23:30'),
    createSlot(3, '18:00', '23:30'),
    createSlot(4, '19:00', '02:00'),
    createSlot(5, '19:00', '02:00'),
    createSlot(5, '11:00', '15:00'),
  ],
};

function repeatToLength(text: string, length: number) {
  return text.repeat(length).slice(0, length).trim();
}

export const LONGEST_CV: CvContent = {
  ...TYPICAL_CV,
  first_name: 'Nguyễn-Łukasz-Maximilien-Alexandre-Marie',
  activity_ids: [1, 2, 3, 4, 5],
  city_ids: [2996944, 2968254, 2988507, 2980291, 2995469],
  motivation: repeatToLength(`${TYPICAL_CV.motivation} `, CV_LIMITS.motivationLength),
  skills: Array.from(
    { length: CV_LIMITS.skillCount },
    (_, index) => `Préparation des commandes du secteur ${index + 100}`,
  ),
  experiences: Array.from({ length: CV_LIMITS.experienceCount }, (_, index) => ({
    id: randomUUID(),
    title: repeatToLength('Responsable de salle et du bar ', CV_LIMITS.titleLength),
    employer: repeatToLength('Grand Hôtel des Voyageurs ', CV_LIMITS.titleLength),
    start_month: `${2024 - index}-09`,
    end_month: `${2025 - index}-03`,
    description: repeatToLength(
      'Accueil des clients, service et encaissement. ',
      CV_LIMITS.descriptionLength,
    ),
  })),
  education: Array.from({ length: CV_LIMITS.educationCount }, (_, index) => ({
    id: randomUUID(),
    title: repeatToLength('Brevet professionnel Arts du service ', CV_LIMITS.titleLength),
    school: repeatToLength('Lycée des métiers de l’hôtellerie ', CV_LIMITS.titleLength),
    year: 2004 - index,
  })),
  slots: Array.from({ length: CV_LIMITS.slotCount }, (_, index) =>
    createSlot(index % 4, `${index + 10}:00`, `${index + 10}:45`),
  ),
};
