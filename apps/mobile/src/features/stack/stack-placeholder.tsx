import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/lib/api/errors';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState } from '@/ui/error-state';

import { CardSkeletons } from './card-skeletons';
import { EmptyStack } from './empty-stack';
import { NO_PERIOD, type CompleteSearch } from './stack-search';
import type { Stack } from './use-stack';
import { changeSearch } from './use-stack-search';

interface StackPlaceholderProps {
  search: CompleteSearch;
  stack: Stack;
}

/** What the list shows while it has no card. */
export function StackPlaceholder({ search, stack }: StackPlaceholderProps): ReactNode {
  const { t } = useTranslation('stack');
  const { changes, error } = stack;
  if (changes) return <EmptyStack search={search} />;
  if (!error || stack.isRefreshing) return <CardSkeletons count={4} />;

  const dateError = error instanceof ApiError ? error.fields?.date : undefined;
  if (!dateError) return <ErrorState error={error} onRetry={stack.refreshPages} />;
  return (
    <EmptyState
      icon={CalendarX}
      title={t(dateError.code === 'too_small' ? 'period.elapsed' : 'period.dateError')}
    >
      <Button variant="soft" label={t('period.anyTime')} onPress={() => changeSearch(NO_PERIOD)} />
    </EmptyState>
  );
}
