import type { Translation } from '../translation';

export const welcome: Translation<'welcome'> = {
  title: 'Bienvenue',
  headline: 'Les bons profils, dispos maintenant.',
  tagline: 'Extras, saisons et CDI près de chez vous. Gratuit pour tous.',
  recruiterHint: 'Voir les CV, sans compte',
  seekerHint: 'Un CV en une minute',
  illustration: {
    available: 'Disponible',
    waiter: 'Serveuse · Lyon',
    cook: 'Cuisinier · Paris',
    barista: 'Barista · Lille',
  },
};
