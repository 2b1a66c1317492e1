import type { Translation } from '../translation';

export const cv: Translation<'cv'> = {
  contractTypes: {
    long_term: 'CDI',
    short_term: 'CDD / extra',
    freelance: 'Freelance',
    seasonal: 'Saisonnier',
    internship: 'Stage',
  },
  ongoing: 'aujourd’hui',
  hours: '{{start}} – {{end}}',
  hoursOvernight: '{{start}} – {{end}} le\u00a0lendemain',
  salary: {
    hour: '{{amount}}/h',
    month: '{{amount}}/mois',
    year: '{{amount}}/an',
  },
  salaryPeriods: {
    hour: 'Par heure',
    month: 'Par mois',
    year: 'Par an',
  },
};
