import type { Role } from '@onhand/core/contract/endpoint';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/lib/api/call-api';
import { hasErrorCode } from '@/lib/api/errors';
import type { SignInIntent } from '@/lib/navigation/sign-in-intent';
import { startSession } from '@/lib/session/session-store';
import { showErrorToast } from '@/ui/toast';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { clearPendingSignIn, readPendingSignIn, requestCode } from './pending-sign-in';
import { RoleStep } from './role-step';

type Step =
  { name: 'email' | 'code'; email: string } | { name: 'role'; email: string; code: string };

async function verifyCode(body: { email: string; code: string; role?: Role }): Promise<void> {
  const session = await callApi('POST /auth/verify', { body });
  await clearPendingSignIn();
  await startSession(session);
}

export function SignInSteps({ intent }: { intent: SignInIntent }): ReactNode {
  const { t } = useTranslation('auth');
  const [step, setStep] = useState<Step>();
  const [sentCodeCount, setSentCodeCount] = useState(0);

  useEffect(() => {
    void readPendingSignIn().then((pendingSignIn) => {
      setStep({ name: pendingSignIn ? 'code' : 'email', email: pendingSignIn?.email ?? '' });
    });
  }, []);

  async function sendCode(email: string): Promise<void> {
    await requestCode(email, intent);
    setStep({ name: 'code', email });
    setSentCodeCount((count) => count + 1);
  }

  function editEmail(email: string): void {
    void clearPendingSignIn();
    setStep({ name: 'email', email });
  }

  async function submitCode(email: string, code: string): Promise<void> {
    try {
      await verifyCode({ email, code });
    } catch (error) {
      if (!hasErrorCode(error, 'role_required')) throw error;
      setStep({ name: 'role', email, code });
    }
  }

  async function submitRole(email: string, code: string, role: Role): Promise<void> {
    try {
      await verifyCode({ email, code, role });
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_code')) throw error;
      // The code expired during the role step; only the code step can request another.
      showErrorToast(error);
      setStep({ name: 'code', email });
    }
  }

  switch (step?.name) {
    case undefined:
      return null;
    case 'email':
      return (
        <EmailStep
          title={t('title')}
          heading={t('email.heading')}
          message={t('email.message')}
          defaultEmail={step.email}
          onSubmit={sendCode}
        />
      );
    case 'code':
      return (
        <CodeStep
          // A new code empties the field and its error.
          key={sentCodeCount}
          title={t('title')}
          submitLabel={t('code.submit')}
          email={step.email}
          onSubmit={(code) => submitCode(step.email, code)}
          onResend={() => sendCode(step.email)}
          onChangeEmail={() => editEmail(step.email)}
        />
      );
    case 'role':
      return (
        <RoleStep
          defaultRole={intent.role}
          onSubmit={(role) => submitRole(step.email, step.code, role)}
        />
      );
  }
}
