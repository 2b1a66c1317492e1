import { CONTRACT_TYPES } from '@onhand/core/cv/content';
import { SALARY_PERIODS } from '@onhand/core/cv/salary';
import { WEEKDAYS } from '@onhand/core/cv/slots';
import { useTranslation } from 'react-i18next';

import { formatWeekday } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import type { RadioOption } from '@/ui/radio-group';

import type { ChipOption } from './bound-fields';

interface CvOptions {
  contractTypes: ChipOption[];
  salaryPeriods: RadioOption<string>[];
  weekdays: ChipOption[];
}

/** The translated choices that the CV's forms and the search filters share. */
export function useCvOptions(): CvOptions {
  const { t } = useTranslation('cv');
  const locale = useLocale();
  return {
    contractTypes: CONTRACT_TYPES.map((value) => ({ value, label: t(`contractTypes.${value}`) })),
    salaryPeriods: SALARY_PERIODS.map((value) => ({ value, label: t(`salaryPeriods.${value}`) })),
    weekdays: WEEKDAYS.map((value) => ({
      value,
      label: formatWeekday(value, locale, 'short'),
      accessibilityLabel: formatWeekday(value, locale),
    })),
  };
}
