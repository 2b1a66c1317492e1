import type { ResolvedPeriod } from '@onhand/core/contract/period';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PeriodSheet } from './period-sheet';
import { PeriodSummary } from './period-summary';
import { SearchChips } from './search-chips';
import { SearchPickers } from './search-pickers';
import type { StackSearch } from './stack-search';

interface SearchControlsProps {
  search: StackSearch;
  resolvedPeriod: ResolvedPeriod | undefined;
}

export const SearchControls = memo(function SearchControls({
  search,
  resolvedPeriod,
}: SearchControlsProps): ReactNode {
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);
  const openPeriodSheet = (): void => setIsPeriodSheetOpen(true);

  return (
    <View>
      <SearchPickers search={search} />
      <SearchChips search={search} onPressDate={openPeriodSheet} />
      <PeriodSummary period={search} resolvedPeriod={resolvedPeriod} onPress={openPeriodSheet} />
      <PeriodSheet
        period={search}
        resolvedPeriod={resolvedPeriod}
        isOpen={isPeriodSheetOpen}
        onClose={() => setIsPeriodSheetOpen(false)}
      />
    </View>
  );
});
