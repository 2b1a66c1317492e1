import type { Block } from '@onhand/core/contract/block';
import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { ScrollableEmptyState } from '@/ui/empty-state';
import { ListPlaceholder } from '@/ui/list-placeholder';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { showErrorToast, showToast } from '@/ui/toast';

import { unblockUser, useBlocks } from './block-queries';

function BlockRow({ block }: { block: Block }): ReactNode {
  const { t } = useTranslation('chat');
  const name =
    block.name === '' ? t('names.unnamedCandidate') : (block.name ?? t('names.deletedAccount'));
  const unblock = useMutation({
    mutationFn: () => unblockUser(block.user_id),
    onSuccess: () => showToast(t('blocks.unblocked', { name })),
    onError: showErrorToast,
  });

  return (
    <Card className="mx-4 my-1 flex-row items-center gap-3">
      <Avatar isRound name={name} size={44} />
      <Text variant="bodyStrong" className="flex-1">
        {name}
      </Text>
      <Chip
        label={t('blocks.unblock')}
        accessibilityLabel={t('blocks.unblockName', { name })}
        isDisabled={unblock.isPending}
        onPress={() => unblock.mutate()}
      />
    </Card>
  );
}

function BlockList(): ReactNode {
  const { t } = useTranslation('chat');
  const blocksQuery = useBlocks();
  const blocks = blocksQuery.data;

  if (!blocks) return <ListPlaceholder query={blocksQuery} />;
  if (blocks.length === 0) {
    return (
      <ScrollableEmptyState
        icon={Ban}
        title={t('blocks.emptyTitle')}
        message={t('blocks.emptyMessage')}
      />
    );
  }
  return (
    <FlashList
      data={blocks}
      keyExtractor={(block) => block.user_id}
      // The key stops a recycled row from inheriting another user's pending request.
      renderItem={({ item }) => <BlockRow key={item.user_id} block={item} />}
    />
  );
}

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation('chat');
  return (
    <Screen title={t('blocks.title')} backFallback="/settings" isScrollable={false}>
      <BlockList />
    </Screen>
  );
}
