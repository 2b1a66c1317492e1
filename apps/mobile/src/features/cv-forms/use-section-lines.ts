import { findActivity } from '@onhand/core/catalog/activities';
import { translateSkill } from '@onhand/core/catalog/skills';
import type { CvSection } from '@onhand/core/cv/content';
import { formatPhone } from '@onhand/core/validation/phone';
import { useTranslation } from 'react-i18next';

import { useCityNames } from '@/features/catalog/use-city-catalog';
import type { EditableCv } from '@/features/own-cv/editable-cv';
import {
  summarizeEducation,
  summarizeExperience,
  summarizeHours,
  type RowSummary,
} from '@/features/own-cv/row-summaries';
import { groupSlotsByHours } from '@/features/own-cv/weekly-hours';
import { formatSalary, joinDetails } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';

function toLine({ title, subtitle }: RowSummary, description?: string): string {
  return joinDetails([title, subtitle, description]);
}

/** Formats the content of `section`, one line per item. An empty section has no lines. */
export function useSectionLines(cv: EditableCv, section: CvSection): string[] {
  const { t } = useTranslation(['editor', 'cv']);
  const locale = useLocale();
  const getCityName = useCityNames();

  function listLines(): (string | undefined)[] {
    switch (section) {
      case 'identity': {
        const callSetting = t(cv.allow_phone ? 'identity.callsAllowed' : 'identity.noCalls');
        return cv.phone
          ? [cv.first_name, joinDetails([formatPhone(cv.phone), callSetting])]
          : [cv.first_name];
      }
      case 'activities':
        return cv.activity_ids.map((id) => findActivity(id)?.name[locale]);
      case 'locations':
        return cv.city_ids.map((id) => getCityName(id) ?? '…');
      case 'contracts':
        return cv.contract_types.map((type) => t(`cv:contractTypes.${type}`));
      case 'salary':
        if (cv.salary_amount === null || cv.salary_period === null) return [];
        return [formatSalary(cv.salary_amount, cv.salary_period, locale)];
      case 'skills':
        return cv.skills.map((label) => translateSkill(label, locale));
      case 'experiences':
        return cv.experiences.map((row) =>
          toLine(summarizeExperience(row, locale), row.description),
        );
      case 'education':
        return cv.education.map((row) => toLine(summarizeEducation(row)));
      case 'motivation':
        return [cv.motivation];
      case 'slots':
        return groupSlotsByHours(cv.slots).map((hours) => toLine(summarizeHours(hours, locale)));
    }
  }

  return listLines().flatMap((line) => line || []);
}
