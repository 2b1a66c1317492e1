import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@onhand/core/contract/auth';
import { securityEndpoints } from '@onhand/core/contract/security';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { useAppForm } from '@/lib/form/use-app-form';
import { Button } from '@/ui/button';

import { CodeActions } from './code-actions';
import { StepLayout } from './step-layout';

const codesFormSchema = securityEndpoints.changeEmail.body.omit({ email: true });

export type EmailChangeCodes = z.output<typeof codesFormSchema>;

interface EmailChangeCodesStepProps {
  currentEmail: string;
  newEmail: string;
  onSubmit: (codes: EmailChangeCodes) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function EmailChangeCodesStep({
  currentEmail,
  newEmail,
  onSubmit,
  onResend,
  onChangeEmail,
}: EmailChangeCodesStepProps): ReactNode {
  const { t } = useTranslation('auth');
  const { form, submit, isSubmitting, errorBanner } = useAppForm({
    schema: codesFormSchema,
    defaultValues: { current_email_code: '', code: '' },
    onSubmit,
  });
  const codeFields = [
    { name: 'current_email_code', label: t('emailChange.currentCode'), email: currentEmail },
    { name: 'code', label: t('emailChange.newCode'), email: newEmail },
  ] as const;

  return (
    <StepLayout
      title={t('emailChange.title')}
      heading={t('code.heading')}
      message={t('emailChange.codesMessage', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      footer={<Button label={t('emailChange.submit')} isLoading={isSubmitting} onPress={submit} />}
    >
      {codeFields.map(({ name, label, email }, index) => (
        <form.AppField key={name} name={name}>
          {(field) => (
            <field.TextField
              autoFocus={index === 0}
              isCode
              label={label}
              hint={email}
              inputMode="numeric"
              autoComplete="one-time-code"
              onSubmitEditing={submit}
            />
          )}
        </form.AppField>
      ))}
      {errorBanner}
      <CodeActions
        resendLabel={t('emailChange.resend')}
        resentMessage={t('emailChange.resent')}
        onResend={onResend}
        onChangeEmail={onChangeEmail}
      />
    </StepLayout>
  );
}
