import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/lib/api/call-api';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { changeEmail } from '@/lib/session/session-actions';
import { useUser } from '@/lib/session/session-store';
import { showToast } from '@/ui/toast';

import { EmailChangeCodesStep, type EmailChangeCodes } from './email-change-codes-step';
import { EmailStep } from './email-step';

export function ChangeEmailScreen(): ReactNode {
  const { t } = useTranslation('auth', { keyPrefix: 'emailChange' });
  const currentEmail = useUser()?.email ?? '';
  const [step, setStep] = useState({ email: '', requestCount: 0 });

  async function sendCodes(email: string): Promise<void> {
    if (email === currentEmail) return showToast(t('unchanged'), 'error');
    await callApi('POST /me/email/request-code', { body: { email } });
    setStep({ email, requestCount: step.requestCount + 1 });
  }

  async function submitCodes(codes: EmailChangeCodes): Promise<void> {
    await changeEmail({ email: step.email, ...codes });
    showToast(t('done'));
    navigateBack('/settings');
  }

  if (step.requestCount === 0) {
    return (
      <EmailStep
        title={t('title')}
        heading={t('heading')}
        message={t('message', { email: currentEmail })}
        defaultEmail={step.email}
        onSubmit={sendCodes}
      />
    );
  }
  return (
    <EmailChangeCodesStep
      key={step.requestCount}
      currentEmail={currentEmail}
      newEmail={step.email}
      onSubmit={submitCodes}
      onResend={() => sendCodes(step.email)}
      onChangeEmail={() => setStep({ ...step, requestCount: 0 })}
    />
  );
}
