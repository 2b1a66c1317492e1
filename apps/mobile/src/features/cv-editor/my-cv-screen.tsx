import type { OwnCv } from '@onhand/core/contract/own-cv';
import { CV_SECTIONS, type CvSection } from '@onhand/core/cv/content';
import type { OutboxEntries } from '@onhand/core/outbox/entries';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportRow } from '@/features/cv-export/export-row';
import { LoadingState } from '@/features/own-cv/loading-state';
import { PreviewRow } from '@/features/own-cv/preview-row';
import { REQUIRED_SECTIONS } from '@/features/own-cv/required-sections';
import { useOwnCv } from '@/features/own-cv/use-own-cv';
import { useRefreshOnFocus } from '@/features/own-cv/use-refresh-on-focus';
import { XpCard } from '@/features/own-cv/xp-card';
import { ListGroup, ListRow } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';

import { SectionRow } from './section-row';

const OPTIONAL_SECTIONS = CV_SECTIONS.filter((section) =>
  REQUIRED_SECTIONS.every((requiredSection) => requiredSection !== section),
);

function CvOverview({ cv, entries }: { cv: OwnCv; entries: OutboxEntries }): ReactNode {
  const { t } = useTranslation(['editor', 'documents']);
  const renderRow = (section: CvSection): ReactNode => (
    <SectionRow key={section} cv={cv} section={section} entry={entries[section]} />
  );
  return (
    <>
      <XpCard cv={cv} />
      <ListGroup>
        <PreviewRow />
        <ListRow
          icon={FileUp}
          title={t('documents:import.title')}
          onPress={() => router.navigate('/import')}
        />
        <ExportRow cv={cv} />
      </ListGroup>
      <Section title={t('overview.required')}>
        <ListGroup>{REQUIRED_SECTIONS.map(renderRow)}</ListGroup>
      </Section>
      <Section title={t('overview.optional')}>
        <ListGroup>{OPTIONAL_SECTIONS.map(renderRow)}</ListGroup>
      </Section>
    </>
  );
}

export function MyCvScreen(): ReactNode {
  const { t } = useTranslation();
  const { cv, entries, error } = useOwnCv();
  useRefreshOnFocus();
  return (
    <Screen title={t('tabs.my-cv')}>
      {cv ? <CvOverview cv={cv} entries={entries} /> : <LoadingState error={error} />}
    </Screen>
  );
}
