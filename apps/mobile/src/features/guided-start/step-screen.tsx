import type { OwnCv } from '@onhand/core/contract/own-cv';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSectionForm } from '@/features/cv-forms/use-section-form';
import {
  listMissingRequiredSections,
  REQUIRED_SECTIONS,
  type RequiredSection,
} from '@/features/own-cv/required-sections';
import { saveSections } from '@/features/own-cv/save-sections';
import { guardClose } from '@/lib/form/confirm-discard';
import { useLeaveGuard } from '@/lib/form/use-leave-guard';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { useHardwareBack } from '@/lib/navigation/use-hardware-back';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';

interface StepScreenProps {
  cv: OwnCv;
  section: RequiredSection;
  /** Receives undefined after the last step. */
  onSectionChange: (section: RequiredSection | undefined) => void;
}

/** One required section. It is saved on Continue, so leaving keeps the finished steps. */
export function StepScreen({ cv, section, onSectionChange }: StepScreenProps): ReactNode {
  const { t } = useTranslation(['onboarding', 'editor', 'common']);
  const [baseCv] = useState(cv);
  const [wasSubmittedEmpty, setWasSubmittedEmpty] = useState(false);
  const stepIndex = REQUIRED_SECTIONS.indexOf(section);
  const stepCount = REQUIRED_SECTIONS.length;
  const stepLabel = t('step', { position: stepIndex + 1, stepCount });
  const question = t(`editor:${section}.question`);
  useAnnouncement(question);

  const { fields, submit, isSubmitting, hasChanges } = useSectionForm({
    section,
    cv: baseCv,
    onChange: () => setWasSubmittedEmpty(false),
    async onSubmit(content) {
      const isEmpty = listMissingRequiredSections({ ...cv, ...content }).includes(section);
      setWasSubmittedEmpty(isEmpty);
      if (isEmpty) return;
      const isSaved = await saveSections(baseCv, [{ section, content }]);
      if (isSaved) onSectionChange(REQUIRED_SECTIONS[stepIndex + 1]);
    },
  });
  useLeaveGuard(hasChanges);

  const openPreviousStep = guardClose(hasChanges, () =>
    onSectionChange(REQUIRED_SECTIONS[stepIndex - 1]),
  );

  useHardwareBack(openPreviousStep, stepIndex > 0);

  const footer = (
    <>
      {wasSubmittedEmpty && <Banner tone="danger" message={t(`required.${section}`)} />}
      <View className="flex-row flex-wrap gap-2">
        {stepIndex > 0 && (
          <Button
            variant="soft"
            label={t('common:back')}
            onPress={openPreviousStep}
            className="grow"
          />
        )}
        <Button
          label={t('common:continue')}
          isLoading={isSubmitting}
          onPress={submit}
          className="grow-[4]"
        />
      </View>
    </>
  );

  return (
    <Screen
      width="narrow"
      title={question}
      headerActions={
        <IconButton
          icon={X}
          label={t('leave')}
          onPress={() => navigateBack('/home')}
          className="-mr-2 self-start"
        />
      }
      footer={footer}
    >
      <View className="gap-1.5">
        <ProgressBar percent={((stepIndex + 1) / stepCount) * 100} label={stepLabel} />
        <Text variant="small" color="muted">
          {stepLabel}
        </Text>
      </View>
      {fields}
      {stepIndex === 0 && (
        <Button
          variant="ghost"
          icon={FileUp}
          label={t('import')}
          onPress={() => router.replace('/import')}
        />
      )}
    </Screen>
  );
}
