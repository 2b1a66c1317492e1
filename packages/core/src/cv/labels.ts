import { MARKET } from '../catalog/market';
import type { Locale } from '../locale';
import type { ContractType, Experience, Slot } from './content';
import type { SalaryPeriod } from './salary';

const ENGLISH_LABELS = {
  photo: 'Photo',
  identity: 'First name',
  activities: 'Activities',
  locations: 'Cities',
  contracts: 'Contract types',
  salary: 'Salary',
  skills: 'Skills',
  experiences: 'Experience',
  education: 'Education',
  motivation: 'Motivation',
  slots: 'Availability',
  present: 'Present',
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

export const CV_LABELS: Record<Locale, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  fr: {
    photo: 'Photo',
    identity: 'Prénom',
    activities: 'Métiers',
    locations: 'Villes',
    contracts: 'Types de contrat',
    salary: 'Salaire',
    skills: 'Compétences',
    experiences: 'Expérience',
    education: 'Formation',
    motivation: 'Motivation',
    slots: 'Disponibilités',
    present: 'aujourd’hui',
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

export function formatMoney(amount: number, locale: Locale): string {
  return amount.toLocaleString(locale, {
    style: 'currency',
    currency: MARKET.currency,
    trailingZeroDisplay: 'stripIfInteger',
  });
}

export function formatGrossSalary(amount: number, period: SalaryPeriod, locale: Locale): string {
  return `${formatMoney(amount, locale)} ${CV_LABELS[locale].salaryPeriods[period]}`;
}

export function formatJobPeriod({ start_month, end_month }: Experience, locale: Locale): string {
  const formatMonth = (month: string): string =>
    new Date(month).toLocaleDateString(locale, {
      month: 'short',
      year: 'numeric',
      timeZone: 'UTC',
    });
  if (end_month === start_month) return formatMonth(start_month);
  return `${formatMonth(start_month)} – ${end_month ? formatMonth(end_month) : CV_LABELS[locale].present}`;
}

/** Lists the hours of the slots that start on `weekday`, earliest first. */
export function listSlotHours(slots: Slot[], weekday: number): string[] {
  return slots
    .filter((slot) => slot.weekday === weekday)
    .map((slot) => `${slot.start_time} – ${slot.end_time}`)
    .sort();
}
