import type { CvDraft } from '@onhand/core/contract/cv-document';
import type { OwnCv } from '@onhand/core/contract/own-cv';
import type { CvSection } from '@onhand/core/cv/content';
import { sectionSchemas } from '@onhand/core/cv/section-schemas';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { saveSections } from '@/features/own-cv/save-sections';
import { useLeaveGuard } from '@/lib/form/use-leave-guard';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { showErrorToast } from '@/ui/toast';

import { CorrectionScreen } from './correction-screen';
import { findSectionIssue, isOverwritten, listChangedSections, mergeDraft } from './merge-draft';
import { SectionChangeCard } from './section-change-card';

/** Holds the merged CV in memory until the seeker confirms the sections to save. */
export function ReviewScreen({ cv, draft }: { cv: OwnCv; draft: CvDraft }): ReactNode {
  const { t } = useTranslation(['documents', 'editor']);
  const [baseCv] = useState(cv);
  const [mergedCv, setMergedCv] = useState(() => mergeDraft(baseCv, draft));
  const [sections] = useState(() => listChangedSections(baseCv, mergedCv));
  const [skippedSections, setSkippedSections] = useState(() =>
    sections.filter((section) => isOverwritten(baseCv, mergedCv, section)),
  );
  const [editedSection, setEditedSection] = useState<CvSection>();
  const { allowLeave } = useLeaveGuard(true);

  const selectedSections = sections.filter((section) => !skippedSections.includes(section));
  const sectionToCheck = selectedSections.find((section) => findSectionIssue(mergedCv, section));

  async function saveSelection(): Promise<void> {
    const edits = selectedSections.map((section) => ({
      section,
      content: sectionSchemas[section].parse(mergedCv),
    }));
    if (!(await saveSections(baseCv, edits))) return;
    allowLeave();
    navigateBack('/my-cv');
  }
  const saveMutation = useMutation({ mutationFn: saveSelection, onError: showErrorToast });

  function setSelected(section: CvSection, isSelected: boolean): void {
    const otherSections = skippedSections.filter((skippedSection) => skippedSection !== section);
    setSkippedSections(isSelected ? otherSections : [...otherSections, section]);
  }

  if (editedSection) {
    return (
      <CorrectionScreen
        cv={mergedCv}
        section={editedSection}
        onChange={setMergedCv}
        onClose={() => setEditedSection(undefined)}
      />
    );
  }

  const footer = sectionToCheck ? (
    <Button
      label={t('review.check', { section: t(`editor:sections.${sectionToCheck}`) })}
      onPress={() => setEditedSection(sectionToCheck)}
    />
  ) : (
    <Button
      label={t('review.save', { count: selectedSections.length })}
      isDisabled={selectedSections.length === 0}
      isLoading={saveMutation.isPending}
      onPress={() => saveMutation.mutate()}
    />
  );

  return (
    <Screen title={t('review.title')} backFallback="/my-cv" footer={footer}>
      <Text color="muted">{t('review.description')}</Text>
      {sections.map((section) => (
        <SectionChangeCard
          key={section}
          section={section}
          savedCv={baseCv}
          mergedCv={mergedCv}
          isSelected={selectedSections.includes(section)}
          onSelectedChange={(isSelected) => setSelected(section, isSelected)}
          onEdit={() => setEditedSection(section)}
        />
      ))}
    </Screen>
  );
}
