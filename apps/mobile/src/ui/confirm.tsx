import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';

import { Button } from './button';
import { ModalFrame } from './modal-frame';
import { Text } from './text';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

// iOS presents a modal only from inside the topmost one, so each open `Sheet` mounts its own host.
const mountedHosts = new Set<(request: ConfirmRequest) => void>();

/** Shows a dialog, and resolves to whether the user confirmed. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) => {
    const showRequest = [...mountedHosts].at(-1);
    if (!showRequest) throw new Error('confirmAction requires a mounted ConfirmHost');
    showRequest({ ...options, resolve });
  });
}

interface ConfirmHostProps {
  onOpenChange?: (isOpen: boolean) => void;
}

export function ConfirmHost({ onOpenChange }: ConfirmHostProps): ReactNode {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ConfirmRequest>();
  const [answer, setAnswer] = useState<{ request: ConfirmRequest; isConfirmed: boolean }>();

  useEffect(() => {
    mountedHosts.add(setRequest);
    return () => {
      mountedHosts.delete(setRequest);
    };
  }, []);

  useEffect(() => {
    if (!request) return;
    onOpenChange?.(true);
    return () => {
      onOpenChange?.(false);
      // A request that is replaced or unmounted before it is answered counts as cancelled.
      request.resolve(false);
    };
  }, [onOpenChange, request]);

  if (!request) return null;

  const settleRequest = (isConfirmed: boolean): void => {
    request.resolve(isConfirmed);
    setRequest(undefined);
  };

  // While a modal is closing, iOS ignores a call that opens or closes another, such as the sheet
  // below this dialog. So the caller gets the answer only once the dialog is gone.
  const answerRequest = (isConfirmed: boolean): void => {
    if (Platform.OS === 'ios') setAnswer({ request, isConfirmed });
    else settleRequest(isConfirmed);
  };
  const isAnswered = answer?.request === request;

  return (
    <ModalFrame
      isOpen={!isAnswered}
      onDismiss={isAnswered ? () => settleRequest(answer.isConfirmed) : undefined}
      label={request.title}
      onClose={() => answerRequest(false)}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 p-6">
        <Text variant="subtitle" headingLevel={2}>
          {request.title}
        </Text>
        <Text color="muted">{request.message}</Text>
        <View className="mt-4 flex-row flex-wrap gap-2">
          <Button
            variant="soft"
            label={request.cancelLabel ?? t('cancel')}
            onPress={() => answerRequest(false)}
            className="max-w-full grow"
          />
          <Button
            variant={request.isDestructive ? 'danger' : 'primary'}
            label={request.confirmLabel}
            onPress={() => answerRequest(true)}
            className="max-w-full grow"
          />
        </View>
      </ScrollView>
    </ModalFrame>
  );
}
