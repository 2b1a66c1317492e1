import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/ui/button';
import { showErrorToast, showToast } from '@/ui/toast';

interface CodeActionsProps {
  resendLabel: string;
  resentMessage: string;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeActions({
  resendLabel,
  resentMessage,
  onResend,
  onChangeEmail,
}: CodeActionsProps): ReactNode {
  const { t } = useTranslation('auth');
  const resendMutation = useMutation({
    mutationFn: onResend,
    onSuccess: () => showToast(resentMessage),
    onError: showErrorToast,
  });

  return (
    <View className="gap-1">
      <Button
        variant="soft"
        label={resendLabel}
        isLoading={resendMutation.isPending}
        onPress={() => resendMutation.mutate()}
      />
      <Button variant="ghost" label={t('code.changeEmail')} onPress={onChangeEmail} />
    </View>
  );
}
