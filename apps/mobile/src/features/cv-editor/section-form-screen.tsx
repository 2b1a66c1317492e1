import type { OwnCv } from '@onhand/core/contract/own-cv';
import type { CvSection } from '@onhand/core/cv/content';
import type { RefusedState } from '@onhand/core/outbox/entries';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSectionForm } from '@/features/cv-forms/use-section-form';
import { PhotoCard } from '@/features/cv-photo/photo-card';
import { getOutbox } from '@/features/own-cv/outbox-store';
import { saveSection } from '@/features/own-cv/save-section';
import { confirmDiscard, useLeaveGuard } from '@/lib/form/use-leave-guard';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { Button } from '@/ui/button';
import { OfflineBanner } from '@/ui/offline-banner';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { showErrorToast } from '@/ui/toast';

import { RefusalBanner } from './refusal-banner';
import { SectionWorth } from './section-worth';

interface SectionFormScreenProps {
  cv: OwnCv;
  section: CvSection;
  refusal: RefusedState | undefined;
}

export function SectionFormScreen({ cv, section, refusal }: SectionFormScreenProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  // The save must carry the revision that the form opened with, even if the CV is refetched.
  const [baseCv] = useState(cv);
  const { fields, submit, isSubmitting, hasChanges } = useSectionForm({
    section,
    cv: baseCv,
    async onSubmit(content) {
      if (await saveSection({ section, content, baseCv })) closeForm();
    },
  });
  const { allowLeave } = useLeaveGuard(hasChanges);

  function closeForm(): void {
    allowLeave();
    navigateBack('/my-cv');
  }

  async function discardDraft(): Promise<void> {
    if (!(await confirmDiscard())) return;
    await getOutbox().discardEntry(section);
    closeForm();
  }

  return (
    <Screen
      title={t(`sections.${section}`)}
      backFallback="/my-cv"
      headerActions={<SectionWorth cv={cv} section={section} />}
      footer={<Button label={t('common:save')} isLoading={isSubmitting} onPress={submit} />}
    >
      <OfflineBanner />
      {refusal && (
        <RefusalBanner
          refusal={refusal}
          onDiscard={() => void discardDraft().catch(showErrorToast)}
        />
      )}
      <View className="gap-0.5">
        <Text variant="subtitle" headingLevel={2}>
          {t(`${section}.question`)}
        </Text>
        <Text color="muted">{t(`requirements.${section}`)}</Text>
      </View>
      {section === 'identity' && <PhotoCard cv={cv} />}
      {fields}
    </Screen>
  );
}
