import { authEndpoints } from '@onhand/core/contract/auth';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppForm } from '@/lib/form/use-app-form';
import { useSessionStore } from '@/lib/session/session-store';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';

import { StepLayout, type StepTexts } from './step-layout';

interface EmailStepProps extends StepTexts {
  defaultEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailStep({ defaultEmail, onSubmit, ...texts }: EmailStepProps): ReactNode {
  const { t } = useTranslation(['auth', 'errors']);
  const hasLostSession = useSessionStore(
    ({ endReason }) => endReason === 'expired' || endReason === 'revoked',
  );
  const { form, submit, isSubmitting, errorBanner } = useAppForm({
    schema: authEndpoints.requestCode.body,
    defaultValues: { email: defaultEmail },
    onSubmit: ({ email }) => onSubmit(email),
  });

  return (
    <StepLayout
      {...texts}
      footer={<Button label={t('email.submit')} isLoading={isSubmitting} onPress={submit} />}
    >
      {hasLostSession && <Banner message={t('errors:api.unauthenticated')} />}
      <form.AppField name="email">
        {(field) => (
          <field.TextField
            autoFocus
            label={t('email.label')}
            hint={t('email.hint')}
            placeholder={t('email.placeholder')}
            icon={Mail}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={submit}
          />
        )}
      </form.AppField>
      {errorBanner}
    </StepLayout>
  );
}
