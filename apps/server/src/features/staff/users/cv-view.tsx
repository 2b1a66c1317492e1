import { findActivity } from '@onhand/core/catalog/activities';
import { findCity, getCityName } from '@onhand/core/catalog/cities';
import { MARKET } from '@onhand/core/catalog/market';
import { translateSkill } from '@onhand/core/catalog/skills';
import type { CvContent, Slot } from '@onhand/core/cv/content';
import type { Locale } from '@onhand/core/locale';
import { DateTime, Info } from 'luxon';
import type { ComponentChildren, VNode } from 'preact';
import { Facts } from '../ui/elements';
import { defineTexts, useLocale, useTexts } from '../ui/page-context';

export const CV_TEXTS = defineTexts({
  en: {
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
    ongoing: 'now',
    contractTypes: {
      long_term: 'Long term',
      short_term: 'Short term',
      freelance: 'Freelance',
      seasonal: 'Seasonal',
      internship: 'Internship',
    },
    salaryPeriods: { hour: 'h', month: 'month', year: 'year' },
  },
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
    ongoing: 'aujourd’hui',
    contractTypes: {
      long_term: 'CDI',
      short_term: 'CDD / extra',
      freelance: 'Freelance',
      seasonal: 'Saisonnier',
      internship: 'Stage',
    },
    salaryPeriods: { hour: 'h', month: 'mois', year: 'an' },
  },
});

export function formatActivity(activityId: number, locale: Locale): string {
  return findActivity(activityId)?.name[locale] ?? `#${activityId}`;
}

export function formatCity(cityId: number, locale: Locale): string {
  const city = findCity(cityId);
  return city ? getCityName(city, locale) : `#${cityId}`;
}

function formatMoney(amount: number, locale: Locale): string {
  return amount.toLocaleString(locale, {
    style: 'currency',
    currency: MARKET.currency,
    trailingZeroDisplay: 'stripIfInteger',
  });
}

/** Returns one line for each weekday that has slots. */
function formatSlots(slots: Slot[], locale: Locale): string {
  const lines = Info.weekdays('short', { locale }).flatMap((weekdayName, weekday) => {
    const ranges = slots
      .filter((slot) => slot.weekday === weekday)
      .map((slot) => `${slot.start_time}–${slot.end_time}`);
    return ranges.length > 0 ? `${weekdayName} ${ranges.toSorted().join(', ')}` : [];
  });
  return lines.join('\n');
}

function renderTags(labels: string[]): ComponentChildren {
  return (
    labels.length > 0 && (
      <ul class="row wrap">
        {labels.map((label) => (
          <li class="tag">{label}</li>
        ))}
      </ul>
    )
  );
}

function renderEntries(
  entries: { title: string; subtitle: string; description?: string }[],
): ComponentChildren {
  return (
    entries.length > 0 && (
      <ul class="stack tight">
        {entries.map(({ title, subtitle, description }) => (
          <li>
            <strong>{title}</strong>
            <p class="small muted">{subtitle}</p>
            <p class="small">{description}</p>
          </li>
        ))}
      </ul>
    )
  );
}

export function CvView({ cv }: { cv: Omit<CvContent, 'phone' | 'allow_phone'> }): VNode {
  const texts = useTexts(CV_TEXTS);
  const locale = useLocale();
  const formatMonth = (month: string | null): string =>
    month ? DateTime.fromISO(month, { locale }).toFormat('LLL yyyy') : texts.ongoing;

  const salary =
    cv.salary_amount &&
    cv.salary_period &&
    `${formatMoney(cv.salary_amount, locale)}/${texts.salaryPeriods[cv.salary_period]}`;
  const experiences = cv.experiences.map((job) => ({
    ...job,
    subtitle: `${job.employer} · ${formatMonth(job.start_month)} – ${formatMonth(job.end_month)}`,
  }));
  const education = cv.education.map(({ title, school, year }) => ({
    title,
    subtitle: `${school} · ${year}`,
  }));

  return (
    <Facts
      facts={[
        [texts.activities, cv.activity_ids.map((id) => formatActivity(id, locale)).join(', ')],
        [texts.locations, cv.city_ids.map((id) => formatCity(id, locale)).join(', ')],
        [texts.contracts, renderTags(cv.contract_types.map((type) => texts.contractTypes[type]))],
        [texts.salary, salary],
        [texts.motivation, cv.motivation],
        [texts.skills, renderTags(cv.skills.map((label) => translateSkill(label, locale)))],
        [texts.experiences, renderEntries(experiences)],
        [texts.education, renderEntries(education)],
        [texts.slots, formatSlots(cv.slots, locale)],
      ]}
    />
  );
}
