import {
  verificationEndpoints,
  type VerificationRequest,
} from '@onhand/core/contract/verification';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { guardClose } from '@/lib/form/confirm-discard';
import { useAppForm } from '@/lib/form/use-app-form';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { requestVerification } from './verification-queries';

interface VerificationSheetProps {
  companyName: string;
  previousRequest: VerificationRequest | null;
  onClose: () => void;
}

export function VerificationSheet({
  companyName,
  previousRequest,
  onClose,
}: VerificationSheetProps): ReactNode {
  const { t } = useTranslation('trust', { keyPrefix: 'verification.form' });
  const { form, submit, isSubmitting, hasChanges, errorBanner } = useAppForm({
    schema: verificationEndpoints.requestVerification.body,
    defaultValues: {
      company_number: previousRequest?.company_number ?? '',
      website: previousRequest?.website ?? '',
    },
    onSubmit: (body) => requestVerification(body).then(onClose),
  });

  const requestClose = guardClose(hasChanges, onClose);

  return (
    <Sheet
      isOpen
      title={t('title')}
      onClose={requestClose}
      footer={<Button label={t('submit')} isLoading={isSubmitting} onPress={submit} />}
    >
      <Text color="muted">{t('message', { name: companyName })}</Text>
      <form.AppField name="company_number">
        {(field) => (
          <field.TextField label={t('number')} hint={t('numberHint')} autoCorrect={false} />
        )}
      </form.AppField>
      <form.AppField name="website">
        {(field) => (
          <field.TextField
            label={t('website')}
            hint={t('websiteHint')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={submit}
          />
        )}
      </form.AppField>
      {errorBanner}
    </Sheet>
  );
}
