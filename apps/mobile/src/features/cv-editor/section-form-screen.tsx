import type { OwnCv } from '@onhand/core/contract/own-cv';
import type { CvSection } from '@onhand/core/cv/content';
import type { RefusedState } from '@onhand/core/outbox/entries';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSectionForm } from '@/features/cv-forms/use-section-form';
import { PhotoCard } from '@/features/cv-photo/photo-card';
import { getOutbox } from '@/features/own-cv/outbox-store';
import { saveSections } from '@/features/own-cv/save-sections';
import { confirmDiscard } from '@/lib/form/confirm-discard';
import { useLeaveGuard } from '@/lib/form/use-leave-guard';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { showErrorToast } from '@/ui/toast';

import { RefusalBanner } from './refusal-banner';
import { SectionXp } from './section-xp';

interface SectionFormScreenProps {
  cv: OwnCv;
  /** The CV that the form opened with. The save carries its revision. */
  baseCv: OwnCv;
  section: CvSection;
  refusal: RefusedState | undefined;
  /** Called when `cv` has a newer version of the section, and nothing has been typed yet. */
  onOutdated: (cv: OwnCv) => void;
}

export function SectionFormScreen({
  cv,
  baseCv,
  section,
  refusal,
  onOutdated,
}: SectionFormScreenProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { fields, submit, isSubmitting, hasChanges } = useSectionForm({
    section,
    cv: baseCv,
    async onSubmit(content) {
      if (await saveSections(baseCv, [{ section, content }])) closeForm();
    },
  });
  const { allowLeave } = useLeaveGuard(hasChanges);

  useEffect(() => {
    if (!hasChanges && cv.revisions[section] > baseCv.revisions[section]) onOutdated(cv);
  }, [baseCv, cv, hasChanges, onOutdated, section]);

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
      footer={<Button label={t('common:save')} isLoading={isSubmitting} onPress={submit} />}
    >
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
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text color="muted" className="shrink">
            {t(`requirements.${section}`)}
          </Text>
          <SectionXp cv={cv} section={section} />
        </View>
      </View>
      {section === 'identity' && <PhotoCard cv={cv} />}
      {fields}
    </Screen>
  );
}
