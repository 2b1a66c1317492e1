import { securityEndpoints } from '@onhand/core/contract/security';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/lib/api/call-api';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { changeEmail } from '@/lib/session/session-actions';
import { useUser } from '@/lib/session/session-store';
import { showToast } from '@/ui/toast';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function ChangeEmailScreen(): ReactNode {
  const { t } = useTranslation('auth', { keyPrefix: 'emailChange' });
  const currentEmail = useUser()?.email ?? '';
  const [step, setStep] = useState({ email: '', sentCodeCount: 0 });

  async function sendCode(email: string): Promise<void> {
    if (email === currentEmail) return showToast(t('unchanged'), 'error');
    await callApi(securityEndpoints.requestEmailChange, { body: { email } });
    setStep({ email, sentCodeCount: step.sentCodeCount + 1 });
  }

  async function submitCode(code: string): Promise<void> {
    await changeEmail({ email: step.email, code });
    showToast(t('done'));
    navigateBack('/settings');
  }

  if (step.sentCodeCount === 0) {
    return (
      <EmailStep
        title={t('title')}
        heading={t('heading')}
        message={t('message', { email: currentEmail })}
        defaultEmail={step.email}
        onSubmit={sendCode}
      />
    );
  }
  return (
    <CodeStep
      key={step.sentCodeCount}
      title={t('title')}
      submitLabel={t('submit')}
      email={step.email}
      onSubmit={submitCode}
      onResend={() => sendCode(step.email)}
      onChangeEmail={() => setStep({ ...step, sentCodeCount: 0 })}
    />
  );
}
