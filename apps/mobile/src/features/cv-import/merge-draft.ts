import { getSkillKey } from '@onhand/core/catalog/skills';
import type { CvDraft } from '@onhand/core/contract/cv-document';
import { CV_SECTIONS, type CvContent, type CvSection } from '@onhand/core/cv/content';
import { sectionSchemas } from '@onhand/core/cv/section-schemas';
import { foldText } from '@onhand/core/text/fold';
import { randomUUID } from 'expo-crypto';

import type { EditableCv } from '@/features/own-cv/editable-cv';

/** Keeps every one of `savedItems`, even those that share a key. */
function appendNewItems<Item>(
  savedItems: readonly Item[],
  draftItems: readonly Item[],
  getKey: (item: Item) => string = String,
): Item[] {
  const savedKeys = new Set(savedItems.map(getKey));
  return [...savedItems, ...draftItems.filter((item) => !savedKeys.has(getKey(item)))];
}

function assignId<Row>(row: Row): Row & { id: string } {
  return { ...row, id: randomUUID() };
}

/** Lists gain the draft's new items, and may exceed their limits. Single values are replaced. */
export function mergeDraft(cv: EditableCv, draft: CvDraft): EditableCv {
  return {
    ...cv,
    first_name: draft.first_name || cv.first_name,
    phone: draft.phone ?? cv.phone,
    motivation: draft.motivation || cv.motivation,
    activity_ids: appendNewItems(cv.activity_ids, draft.activity_ids),
    city_ids: appendNewItems(cv.city_ids, draft.city_ids),
    contract_types: appendNewItems(cv.contract_types, draft.contract_types),
    skills: appendNewItems(cv.skills, draft.skills, getSkillKey),
    // By year, because a document may not give the month.
    experiences: appendNewItems(cv.experiences, draft.experiences.map(assignId), (row) =>
      foldText([row.title, row.employer, row.start_month?.slice(0, 4)].join()),
    ),
    education: appendNewItems(cv.education, draft.education.map(assignId), (row) =>
      foldText([row.title, row.school].join()),
    ),
  };
}

/** The saved CV is valid, so an invalid section of `mergedCv` counts as changed. */
export function listChangedSections(cv: CvContent, mergedCv: EditableCv): CvSection[] {
  const serializeSection = (content: EditableCv, section: CvSection): string =>
    JSON.stringify(sectionSchemas[section].safeParse(content).data);
  return CV_SECTIONS.filter(
    (section) => serializeSection(cv, section) !== serializeSection(mergedCv, section),
  );
}

export function isOverwritten(cv: CvContent, mergedCv: EditableCv, section: CvSection): boolean {
  const isFieldOverwritten = (field: 'first_name' | 'phone' | 'motivation'): boolean =>
    Boolean(cv[field]) && cv[field] !== mergedCv[field];
  if (section === 'identity')
    return isFieldOverwritten('first_name') || isFieldOverwritten('phone');
  return section === 'motivation' && isFieldOverwritten('motivation');
}

/** What the seeker must correct or check in the section's form before it can be saved. */
export function findSectionIssue(
  cv: EditableCv,
  section: CvSection,
): 'tooMany' | 'incomplete' | 'approximateDates' | undefined {
  const { error } = sectionSchemas[section].safeParse(cv);
  if (error) {
    const isOverLimit = error.issues.some(
      (issue) => issue.code === 'too_big' && issue.origin === 'array',
    );
    return isOverLimit ? 'tooMany' : 'incomplete';
  }
  const hasApproximateDates = cv.experiences.some((row) => row.has_approximate_dates);
  return section === 'experiences' && hasApproximateDates ? 'approximateDates' : undefined;
}
