import type { OwnCv } from '@onhand/core/contract/own-cv';
import type { CvContent, CvSection } from '@onhand/core/cv/content';
import type { ConflictState } from '@onhand/core/outbox/entries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSectionLines } from '@/features/cv-forms/use-section-lines';
import { getOutbox } from '@/features/own-cv/outbox-store';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { showErrorToast } from '@/ui/toast';

interface VersionCardProps {
  title: string;
  keepLabel: string;
  cv: CvContent;
  section: CvSection;
  onKeep: () => Promise<void>;
}

function VersionCard({ title, keepLabel, cv, section, onKeep }: VersionCardProps): ReactNode {
  const { t } = useTranslation('editor');
  const lines = useSectionLines(cv, section);
  return (
    <Section title={title}>
      <Card className="gap-3">
        <Text>{lines.join('\n') || t('conflict.empty')}</Text>
        <Button
          variant="soft"
          label={keepLabel}
          onPress={() => void onKeep().then(() => navigateBack('/my-cv'), showErrorToast)}
        />
      </Card>
    </Section>
  );
}

interface ConflictScreenProps {
  /** Holds this device's version of `section`. */
  cv: OwnCv;
  section: CvSection;
  conflict: ConflictState;
}

export function ConflictScreen({ cv, section, conflict }: ConflictScreenProps): ReactNode {
  const { t } = useTranslation('editor');
  return (
    <Screen title={t(`sections.${section}`)} backFallback="/my-cv">
      <Banner title={t('conflict.title')} message={t('conflict.message')} />
      <VersionCard
        title={t('conflict.local')}
        keepLabel={t('conflict.keepLocal')}
        cv={cv}
        section={section}
        onKeep={() => getOutbox().overwriteServerVersion(section)}
      />
      <VersionCard
        title={t('conflict.server')}
        keepLabel={t('conflict.keepServer')}
        cv={{ ...cv, ...conflict.serverContent }}
        section={section}
        onKeep={() => getOutbox().discardEntry(section)}
      />
    </Screen>
  );
}
