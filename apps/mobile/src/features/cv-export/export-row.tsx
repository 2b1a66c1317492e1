import type { OwnCv } from '@onhand/core/contract/own-cv';
import { LOCALES } from '@onhand/core/locale';
import { useMutation } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileDown from 'lucide-react-native/icons/file-down';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/lib/i18n/locale';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { Field } from '@/ui/field';
import { ListRow } from '@/ui/list';
import { SegmentedControl } from '@/ui/segmented-control';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { exportCv, type ExportFormat } from './export-cv';

function ExportOptions({ cv }: { cv: OwnCv }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'export' });
  const [locale, setLocale] = useState(useLocale());
  const {
    mutate,
    isPending,
    isError,
    error,
    variables: format,
  } = useMutation({
    mutationFn: (chosenFormat: ExportFormat) => exportCv(cv.first_name, chosenFormat, locale),
  });

  return (
    <>
      <Text color="muted">{t(cv.phone ? 'descriptionWithPhone' : 'description')}</Text>
      {!cv.is_visible && <Banner icon={EyeOff} message={t('hidden')} />}
      <Field label={t('language')} hint={t('languageHint')}>
        <SegmentedControl
          label={t('language')}
          options={LOCALES.map((value) => ({ value, label: t(`languages.${value}`) }))}
          value={locale}
          onChange={setLocale}
        />
      </Field>
      {isError && <ErrorBanner error={error} onRetry={() => mutate(format)} />}
      <Button
        icon={FileDown}
        label={t('pdf')}
        isLoading={isPending && format === 'pdf'}
        onPress={() => mutate('pdf')}
      />
      <Button
        variant="ghost"
        label={t('json')}
        isLoading={isPending && format === 'json'}
        onPress={() => mutate('json')}
        className="-mt-2"
      />
    </>
  );
}

export function ExportRow({ cv }: { cv: OwnCv }): ReactNode {
  const { t } = useTranslation('documents');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon={Printer} title={t('export.title')} onPress={() => setIsOpen(true)} />
      <Sheet title={t('export.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ExportOptions cv={cv} />
      </Sheet>
    </>
  );
}
