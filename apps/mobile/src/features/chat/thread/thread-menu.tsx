import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/ui/button';
import { confirmAction } from '@/ui/confirm';
import { ListGroup, ListRow } from '@/ui/list';
import { Sheet } from '@/ui/sheet';
import { showErrorToast } from '@/ui/toast';

import { blockUser } from '../blocks/block-queries';

interface ThreadMenuProps {
  counterpartId: string;
  name: string;
  onBlocked: () => void;
  /** Rows above "Block". */
  children?: ReactNode;
}

export function ThreadMenu({
  counterpartId,
  name,
  onBlocked,
  children,
}: ThreadMenuProps): ReactNode {
  const { t } = useTranslation('chat');
  const [isOpen, setIsOpen] = useState(false);
  const block = useMutation({
    mutationFn: () => blockUser(counterpartId),
    onSuccess() {
      setIsOpen(false);
      onBlocked();
    },
    onError: showErrorToast,
  });

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('blocks.confirmTitle', { name }),
      message: t('blocks.confirmMessage'),
      confirmLabel: t('blocks.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) block.mutate();
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('thread.options')}
        onPress={() => setIsOpen(true)}
        className="-mr-2.5"
      />
      <Sheet title={name} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {children}
          <ListRow
            isDestructive
            icon={Ban}
            title={t('blocks.blockName', { name })}
            trailing={null}
            isDisabled={block.isPending}
            onPress={() => void confirmBlock()}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
