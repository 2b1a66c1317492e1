import type { CvSection, SectionContents } from '@onhand/core/cv/content';
import type { Locale } from '@onhand/core/locale';
import type { ComponentType } from 'react';
import type { ZodType } from 'zod';

import type { EditableCv } from '@/features/own-cv/editable-cv';
import type { AppFormApi } from '@/lib/form/use-app-form';

export interface FieldsProps<Values> {
  form: AppFormApi<Values>;
  /** The whole CV, from which suggestions are derived. */
  cv: EditableCv;
}

/** A section's form, independent of the screen around it and of where the result goes. */
export interface SectionForm<Section extends CvSection, Values = SectionContents[Section]> {
  /** Converts the typed values to the section's canonical content. */
  schema: ZodType<SectionContents[Section]>;
  toValues: (cv: EditableCv, locale: Locale) => Values;
  Fields: ComponentType<FieldsProps<Values>>;
}
