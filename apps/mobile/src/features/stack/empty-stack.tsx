import type { StackSuggestion } from '@onhand/core/contract/stack';
import { useQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/lib/api/call-api';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

import { formatTotal } from './format-total';
import { NO_FILTERS, NO_PERIOD, type CompleteSearch, type StackSearch } from './stack-search';
import { changeSearch } from './use-stack-search';

const CLEARED_CRITERIA: Record<StackSuggestion['change'], Partial<StackSearch>> = {
  radius: {},
  period: NO_PERIOD,
  contract_type: { contract_type: [] },
  skill: { skill: [] },
  weekday: { weekday: [] },
  max_salary: { max_salary: undefined, salary_period: undefined },
  min_xp: { min_xp: undefined },
  all: { ...NO_FILTERS, ...NO_PERIOD },
};

function applySuggestion({ change, radius_km }: StackSuggestion): void {
  changeSearch({ ...CLEARED_CRITERIA[change], radius_km: radius_km || undefined });
}

/** Offers the changes to `search` that would find someone. */
export function EmptyStack({ search }: { search: CompleteSearch }): ReactNode {
  const { t } = useTranslation('stack');
  const { data: suggestions } = useQuery({
    queryKey: ['stack-suggestions', search],
    queryFn: ({ signal }) => callApi('GET /stack/suggestions', { query: search, signal }),
    select: ({ items }) => items,
    staleTime: 0,
  });

  function describeSuggestion(suggestion: StackSuggestion): string {
    const { change, radius_km: radiusKm } = suggestion;
    const isWider = radiusKm > (search.radius_km ?? 0);
    const key = change === 'all' && isWider ? 'allWithRadius' : change;
    return t(`suggestions.${key}`, { total: formatTotal(suggestion, t), radiusKm });
  }

  return (
    <EmptyState
      icon={SearchX}
      title={t('empty.title')}
      message={suggestions?.length === 0 ? t('empty.noSuggestion') : undefined}
    >
      {suggestions?.map((suggestion) => (
        <Button
          key={suggestion.change}
          variant="soft"
          label={describeSuggestion(suggestion)}
          onPress={() => applySuggestion(suggestion)}
        />
      ))}
    </EmptyState>
  );
}
