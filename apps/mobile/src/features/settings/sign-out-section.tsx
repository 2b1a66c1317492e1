import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmDiscardEdits } from '@/features/own-cv/confirm-discard-edits';
import { resetNavigation } from '@/lib/navigation/reset-navigation';
import { signOut } from '@/lib/session/session-actions';
import { ListGroup, ListRow } from '@/ui/list';
import { showErrorToast } from '@/ui/toast';

export function SignOutSection(): ReactNode {
  const { t } = useTranslation('settings');
  const signOutMutation = useMutation({
    mutationFn: signOut,
    onSuccess: () => resetNavigation('/'),
    onError: showErrorToast,
  });

  async function confirmSignOut(): Promise<void> {
    if (await confirmDiscardEdits()) signOutMutation.mutate();
  }

  return (
    <ListGroup>
      <ListRow
        icon={LogOut}
        title={t('account.signOut')}
        trailing={null}
        isDisabled={signOutMutation.isPending}
        onPress={() => void confirmSignOut()}
      />
    </ListGroup>
  );
}
