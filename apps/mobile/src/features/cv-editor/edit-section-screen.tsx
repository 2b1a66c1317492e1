import type { OwnCv } from '@onhand/core/contract/own-cv';
import type { CvSection } from '@onhand/core/cv/content';
import type { OutboxEntry } from '@onhand/core/outbox/entries';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/features/own-cv/loading-state';
import { useOwnCv } from '@/features/own-cv/use-own-cv';
import { Screen } from '@/ui/screen';

import { ConflictScreen } from './conflict-screen';
import { SectionFormScreen } from './section-form-screen';

interface SectionEditorProps {
  cv: OwnCv;
  section: CvSection;
  syncState: OutboxEntry['state'] | undefined;
}

function SectionEditor({ cv, section, syncState }: SectionEditorProps): ReactNode {
  const [baseCv, setBaseCv] = useState(cv);
  // A conflict that arrives later must not replace a form in which the user is typing.
  const [initialSyncState] = useState(syncState);
  if (initialSyncState?.status === 'conflict') {
    return <ConflictScreen cv={cv} section={section} conflict={initialSyncState} />;
  }
  const refusal = syncState?.status === 'refused' ? syncState : undefined;
  return (
    <SectionFormScreen
      key={baseCv.revisions[section]}
      cv={cv}
      baseCv={baseCv}
      section={section}
      refusal={refusal}
      onOutdated={setBaseCv}
    />
  );
}

export function EditSectionScreen({ section }: { section: CvSection }): ReactNode {
  const { t } = useTranslation('editor');
  const { cv, entries, error } = useOwnCv();
  if (cv) return <SectionEditor cv={cv} section={section} syncState={entries[section]?.state} />;
  return (
    <Screen title={t(`sections.${section}`)} backFallback="/my-cv">
      <LoadingState error={error} />
    </Screen>
  );
}
