import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCall } from '@/features/call/use-call';
import { openThread } from '@/features/chat/open-thread';
import { Button } from '@/ui/button';

import { useContactFlow } from './use-contact-flow';

interface ContactActionsProps {
  candidateId: string;
  canCall: boolean;
}

/** A CV's Call and Message buttons, for visitors and recruiters. */
export function ContactActions({ candidateId, canCall }: ContactActionsProps): ReactNode {
  const { t } = useTranslation('contact');
  const { startCall, phoneSheet } = useCall(candidateId);
  const { startAction, pendingAction } = useContactFlow(candidateId, (action) =>
    action === 'call' ? startCall() : openThread({ kind: 'hire', candidate_id: candidateId }),
  );

  return (
    <View className="flex-row flex-wrap gap-2">
      {canCall && (
        <Button
          variant="soft"
          icon={Phone}
          label={t('call')}
          isLoading={pendingAction === 'call'}
          onPress={() => startAction('call')}
          className="grow"
        />
      )}
      <Button
        icon={MessageCircle}
        label={t('message')}
        isLoading={pendingAction === 'message'}
        onPress={() => startAction('message')}
        className="grow-[4]"
      />
      {phoneSheet}
    </View>
  );
}
