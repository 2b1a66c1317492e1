import type { Conversation } from '@onhand/core/contract/chat';
import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportRow } from '@/features/report/report-row';
import { useReportSheet, type ReportTarget } from '@/features/report/report-sheet';
import { IconButton } from '@/ui/button';
import { confirmAction } from '@/ui/confirm';
import { ListGroup, ListRow } from '@/ui/list';
import { Sheet } from '@/ui/sheet';
import { showErrorToast } from '@/ui/toast';

import { blockUser } from '../blocks/block-queries';

interface ThreadMenuProps {
  conversation: Conversation;
  counterpartId: string;
  name: string;
  onBlocked: () => void;
}

function MenuSheet({
  conversation,
  counterpartId,
  name,
  onBlocked,
  onClose,
}: ThreadMenuProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('chat');
  const [reportTarget, setReportTarget] = useState<ReportTarget>();
  const block = useMutation({
    mutationFn: () => blockUser(counterpartId),
    onSuccess() {
      onClose();
      onBlocked();
    },
    onError: showErrorToast,
  });
  const reportSheet = useReportSheet({
    target: reportTarget,
    blockAuthor: block.mutateAsync,
    onClose,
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

  // Both are a `Sheet`, so the modal stays open: iOS cannot present one while dismissing another.
  if (reportSheet) return reportSheet;
  return (
    <Sheet isOpen title={name} onClose={onClose}>
      <ListGroup>
        {conversation.last_message && (
          <ReportRow
            target={{ kind: 'thread', target_id: conversation.id }}
            onSelect={setReportTarget}
          />
        )}
        {conversation.counterpart?.role === 'recruiter' && (
          <ReportRow
            target={{ kind: 'business', target_id: counterpartId }}
            onSelect={setReportTarget}
          />
        )}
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
  );
}

export function ThreadMenu(props: ThreadMenuProps): ReactNode {
  const { t } = useTranslation('chat');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('thread.options')}
        onPress={() => setIsOpen(true)}
        className="-mr-2.5"
      />
      {isOpen && <MenuSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
