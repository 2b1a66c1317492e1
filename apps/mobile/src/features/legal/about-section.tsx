import { LEGAL_DOCUMENT_NAMES } from '@onhand/core/contract/legal';
import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/ui/list';
import { Section } from '@/ui/section';

const DOCUMENT_ICONS = { terms: FileText, privacy: Lock, credits: Heart, contact: AtSign };

export function AboutSection(): ReactNode {
  const { t } = useTranslation('legal');
  return (
    <Section title={t('about')}>
      <ListGroup>
        {LEGAL_DOCUMENT_NAMES.map((documentName) => (
          <ListRow
            key={documentName}
            icon={DOCUMENT_ICONS[documentName]}
            title={t(`titles.${documentName}`)}
            onPress={() => router.navigate(`/about/${documentName}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
