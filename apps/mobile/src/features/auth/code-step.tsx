import { authEndpoints, SIGN_IN_CODE_LIFETIME_MINUTES } from '@onhand/core/contract/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppForm } from '@/lib/form/use-app-form';
import { Button } from '@/ui/button';

import { CodeActions } from './code-actions';
import { StepLayout } from './step-layout';

const codeFormSchema = authEndpoints.verifyCode.body.pick({ code: true });

interface CodeStepProps {
  title: string;
  submitLabel: string;
  email: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeStep({
  title,
  submitLabel,
  email,
  onSubmit,
  onResend,
  onChangeEmail,
}: CodeStepProps): ReactNode {
  const { t } = useTranslation('auth');
  const { form, submit, isSubmitting, errorBanner } = useAppForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onSubmit(code),
  });

  function submitCompleteCode(code: string): void {
    if (codeFormSchema.safeParse({ code }).success) submit();
  }

  return (
    <StepLayout
      title={title}
      heading={t('code.heading')}
      message={t('code.message', { email })}
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={submit} />}
    >
      <form.AppField name="code" listeners={{ onChange: ({ value }) => submitCompleteCode(value) }}>
        {(field) => (
          <field.TextField
            autoFocus
            isCode
            label={t('code.label')}
            hint={t('code.hint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
            inputMode="numeric"
            autoComplete="one-time-code"
            onSubmitEditing={submit}
          />
        )}
      </form.AppField>
      {errorBanner}
      <CodeActions
        resendLabel={t('code.resend')}
        resentMessage={t('code.resent')}
        onResend={onResend}
        onChangeEmail={onChangeEmail}
      />
    </StepLayout>
  );
}
