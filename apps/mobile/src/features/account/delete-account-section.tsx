import type { User } from '@onhand/core/contract/account';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { resetNavigation } from '@/lib/navigation/reset-navigation';
import { confirmAction } from '@/ui/confirm';
import { ListGroup, ListRow } from '@/ui/list';
import { showErrorToast, showToast } from '@/ui/toast';

import { deleteAccount } from './account-actions';

export function DeleteAccountSection({ user }: { user: User }): ReactNode {
  const { t } = useTranslation('account');
  const deletion = useMutation({
    mutationFn: () => deleteAccount(user.id),
    onSuccess() {
      resetNavigation('/');
      showToast(t('deletion.done'));
    },
    onError: showErrorToast,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deletion.confirmTitle'),
      message: `${t(`deletion.erased.${user.role}`)}\n\n${t('deletion.kept')}`,
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <ListGroup>
      <ListRow
        isDestructive
        icon={Trash}
        title={t('deletion.title')}
        trailing={null}
        isDisabled={deletion.isPending}
        onPress={() => void confirmDeletion()}
      />
    </ListGroup>
  );
}
