import type { DraftEducation, DraftExperience } from '@onhand/core/contract/cv-document';
import type { CvContent } from '@onhand/core/cv/content';

export interface EditableExperience extends Omit<DraftExperience, 'has_approximate_dates'> {
  id: string;
  has_approximate_dates?: boolean;
}

export interface EditableEducation extends DraftEducation {
  id: string;
}

/** What a form opens with: a saved CV, or one with imported rows that may be incomplete. */
export interface EditableCv extends Omit<CvContent, 'experiences' | 'education'> {
  experiences: EditableExperience[];
  education: EditableEducation[];
}
