import { findActivity } from '@onhand/core/catalog/activities';
import { findCity, getCityName } from '@onhand/core/catalog/cities';
import { translateSkill } from '@onhand/core/catalog/skills';
import type { CvContent, Slot } from '@onhand/core/cv/content';
import {
  CV_LABELS,
  formatGrossSalary,
  formatJobPeriod,
  listSlotHours,
} from '@onhand/core/cv/labels';
import type { Locale } from '@onhand/core/locale';
import { Info } from 'luxon';
import type { ComponentChildren, VNode } from 'preact';
import { DescriptionList } from '../ui/elements';
import { useLocale, useTexts } from '../ui/page-context';

export function formatActivity(activityId: number, locale: Locale): string {
  return findActivity(activityId)?.name[locale] ?? `#${activityId}`;
}

export function formatCity(cityId: number, locale: Locale): string {
  const city = findCity(cityId);
  return city ? getCityName(city, locale) : `#${cityId}`;
}

/** Returns one line for each weekday that has slots. */
function formatSlots(slots: Slot[], locale: Locale): string {
  const lines = Info.weekdays('short', { locale }).flatMap((weekdayName, weekday) => {
    const ranges = listSlotHours(slots, weekday);
    return ranges.length > 0 ? `${weekdayName} ${ranges.join(', ')}` : [];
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
  const texts = useTexts(CV_LABELS);
  const locale = useLocale();

  const salary =
    cv.salary_amount &&
    cv.salary_period &&
    formatGrossSalary(cv.salary_amount, cv.salary_period, locale);
  const experiences = cv.experiences.map((job) => ({
    ...job,
    subtitle: `${job.employer} · ${formatJobPeriod(job, locale)}`,
  }));
  const education = cv.education.map(({ title, school, year }) => ({
    title,
    subtitle: `${school} · ${year}`,
  }));

  return (
    <DescriptionList
      entries={[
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
