import type { ContractType } from '@onhand/core/cv/content';
import type { SalaryPeriod } from '@onhand/core/cv/salary';
import type { Locale } from '@onhand/core/locale';

const ENGLISH_LABELS = {
  motivation: 'About me',
  availability: 'Availability',
  experiences: 'Experience',
  education: 'Education',
  skills: 'Skills',
  present: 'Present',
  qrCaption: 'Scan for my live CV',
  contractsPrefix: 'Contracts:',
  salaryPrefix: 'Expected pay:',
  contractTypes: {
    long_term: 'Long term',
    short_term: 'Short term',
    freelance: 'Freelance',
    seasonal: 'Seasonal',
    internship: 'Internship',
  } satisfies Record<ContractType, string>,
  salaryPeriods: {
    hour: 'gross per hour',
    month: 'gross per month',
    year: 'gross per year',
  } satisfies Record<SalaryPeriod, string>,
};

export const LABELS: Record<Locale, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  fr: {
    motivation: 'À propos de moi',
    availability: 'Disponibilités',
    experiences: 'Expérience',
    education: 'Formation',
    skills: 'Compétences',
    present: 'aujourd’hui',
    qrCaption: 'Mon CV en ligne',
    contractsPrefix: 'Contrats :',
    salaryPrefix: 'Salaire souhaité :',
    contractTypes: {
      long_term: 'CDI',
      short_term: 'CDD / extra',
      freelance: 'Freelance',
      seasonal: 'Saisonnier',
      internship: 'Stage',
    },
    salaryPeriods: { hour: 'brut de l’heure', month: 'brut par mois', year: 'brut par an' },
  },
};
