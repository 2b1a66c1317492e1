import { LOCALES, type Locale } from '@onhand/core/locale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { setLocale, useLocale } from '@/lib/i18n/locale';
import { RadioGroup } from '@/ui/radio-group';
import { Section } from '@/ui/section';
import { showErrorToast } from '@/ui/toast';

// Each name stays in its own language, so that users can find theirs from any other.
const LANGUAGE_NAMES: Record<Locale, string> = { fr: 'Français', en: 'English' };
const LANGUAGE_OPTIONS = LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageSection(): ReactNode {
  const { t } = useTranslation('settings');
  const locale = useLocale();
  return (
    <Section title={t('language.title')}>
      <RadioGroup
        label={t('language.title')}
        options={LANGUAGE_OPTIONS}
        value={locale}
        onChange={(chosenLocale) => void setLocale(chosenLocale).catch(showErrorToast)}
      />
    </Section>
  );
}
