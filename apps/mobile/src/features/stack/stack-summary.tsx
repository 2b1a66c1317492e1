import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { IconButton } from '@/ui/button';
import { Text } from '@/ui/text';

import { AlertButton } from './alert-button';
import { formatTotal } from './format-total';
import type { CompleteSearch } from './stack-search';
import type { Stack } from './use-stack';

interface StackSummaryProps {
  search: CompleteSearch;
  stack: Stack;
}

/** The row above the cards: the number of matches, and the actions on the whole stack. */
export function StackSummary({ search, stack }: StackSummaryProps): ReactNode {
  const { t } = useTranslation('stack');
  const { changes } = stack;

  return (
    <View className="mb-1 min-h-11 flex-row flex-wrap items-center gap-x-2">
      <Text role="status" variant="small" color="muted" className="flex-1 web:min-w-[6.5rem]">
        {changes && (
          <>
            <Text variant="smallStrong">
              {t('total.available', { count: changes.total, total: formatTotal(changes, t) })}
            </Text>
            {changes.total > 1 && ` · ${t('total.order')}`}
          </>
        )}
      </Text>
      {changes && <AlertButton search={search} />}
      {/* Browsers have no pull-to-refresh control. */}
      {Platform.OS === 'web' && (
        <IconButton
          variant="ghost"
          icon={RotateCw}
          iconSize={18}
          label={t('refresh')}
          isLoading={stack.isRefreshing}
          onPress={stack.refreshPages}
          className="-mr-2"
        />
      )}
    </View>
  );
}
