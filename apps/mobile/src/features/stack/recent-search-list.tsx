import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecentSearches } from './recent-searches';
import { SearchShortcuts } from './search-shortcuts';
import type { CompleteSearch } from './stack-search';

interface RecentSearchListProps {
  onSelect: (search: CompleteSearch) => void;
}

export function RecentSearchList({ onSelect }: RecentSearchListProps): ReactNode {
  const { t } = useTranslation('stack');
  const searches = useRecentSearches();
  return (
    <SearchShortcuts
      title={t('prompt.recent')}
      icon={Clock}
      searches={searches}
      onSelect={onSelect}
    />
  );
}
