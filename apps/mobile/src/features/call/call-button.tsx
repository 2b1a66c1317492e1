import { useMutation } from '@tanstack/react-query';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/ui/button';
import { showErrorToast } from '@/ui/toast';

import { useCall } from './use-call';

/** For a signed-in recruiter. `ContactActions` also serves visitors. */
export function CallButton({ candidateId }: { candidateId: string }): ReactNode {
  const { t } = useTranslation('contact');
  const { startCall, phoneSheet } = useCall(candidateId);
  const call = useMutation({ mutationFn: startCall, onError: showErrorToast });
  return (
    <>
      <IconButton
        variant="soft"
        icon={Phone}
        label={t('call')}
        isLoading={call.isPending}
        onPress={() => call.mutate()}
      />
      {phoneSheet}
    </>
  );
}
