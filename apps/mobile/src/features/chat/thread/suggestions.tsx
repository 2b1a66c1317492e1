import type { Conversation } from '@onhand/core/contract/chat';
import type { Role } from '@onhand/core/contract/endpoint';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/ui/chip';
import { Icon } from '@/ui/icon';
import { ListGroup, ListRow } from '@/ui/list';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

interface SuggestionProps {
  ownRole: Role;
  onSend: (text: string) => void;
}

/** Fills an empty thread with first messages that one tap sends. */
export function ThreadStarters({
  kind,
  ownRole,
  onSend,
}: SuggestionProps & Pick<Conversation, 'kind'>): ReactNode {
  const { t } = useTranslation('chat');
  const topic = kind === 'hire' ? kind : (`${ownRole}Support` as const);
  const starters = Object.values<string>(t(`starters.${topic}.texts`, { returnObjects: true }));
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-end p-4"
    >
      <Section title={t(`starters.${topic}.title`)}>
        <Text color="muted" className="pb-1">
          {t(`starters.${topic}.message`)}
        </Text>
        <ListGroup>
          {starters.map((text) => (
            <ListRow
              key={text}
              title={text}
              trailing={<Icon icon={ArrowUp} color="brand" />}
              onPress={() => onSend(text)}
            />
          ))}
        </ListGroup>
      </Section>
    </ScrollView>
  );
}

export function QuickReplies({ ownRole, onSend }: SuggestionProps): ReactNode {
  const { t } = useTranslation('chat');
  const replies = Object.values<string>(t(`quickReplies.${ownRole}`, { returnObjects: true }));
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('quickReplies.label')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 py-1"
    >
      {replies.map((text) => (
        <Chip key={text} label={text} onPress={() => onSend(text)} />
      ))}
    </ScrollView>
  );
}
