import type { ReactNode } from 'react';

import type { IconComponent } from '@/ui/icon';
import { ListGroup } from '@/ui/list';
import { Section } from '@/ui/section';

import { SearchRow } from './search-row';
import type { CompleteSearch } from './stack-search';

interface SearchShortcutsProps {
  title: string;
  icon: IconComponent;
  searches: readonly CompleteSearch[];
  onSelect: (search: CompleteSearch) => void;
}

/** A titled list of whole searches. It renders nothing when `searches` is empty. */
export function SearchShortcuts({
  title,
  icon,
  searches,
  onSelect,
}: SearchShortcutsProps): ReactNode {
  if (searches.length === 0) return null;

  return (
    <Section title={title}>
      <ListGroup>
        {searches.map((search) => (
          <SearchRow
            key={`${search.activity_id}:${search.city_id}`}
            icon={icon}
            search={search}
            onPress={() => onSelect(search)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
