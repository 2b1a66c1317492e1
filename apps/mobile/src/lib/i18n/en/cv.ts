export const cv = {
  contractTypes: {
    long_term: 'Long term',
    short_term: 'Short term',
    freelance: 'Freelance',
    seasonal: 'Seasonal',
    internship: 'Internship',
  },
  ongoing: 'now',
  hours: '{{start}} – {{end}}',
  hoursOvernight: '{{start}} – {{end}} next day',
  salary: {
    hour: '{{amount}}/h',
    month: '{{amount}}/month',
    year: '{{amount}}/year',
  },
  salaryPeriods: {
    hour: 'Per hour',
    month: 'Per month',
    year: 'Per year',
  },
} as const;
