import type { CvSection, SectionContents } from '@onhand/core/cv/content';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditableCv } from '@/features/own-cv/editable-cv';
import { useAppForm } from '@/lib/form/use-app-form';
import { useLocale } from '@/lib/i18n/locale';
import { showToast } from '@/ui/toast';

import { activitiesForm } from './activities-form';
import { contractsForm } from './contracts-form';
import { educationForm } from './education-form';
import { experiencesForm } from './experiences-form';
import type { SectionForm } from './form-types';
import { identityForm } from './identity-form';
import { locationsForm } from './locations-form';
import { motivationForm } from './motivation-form';
import { salaryForm } from './salary-form';
import { skillsForm } from './skills-form';
import { slotsForm } from './slots-form';

const FORMS = {
  identity: identityForm,
  activities: activitiesForm,
  locations: locationsForm,
  contracts: contractsForm,
  salary: salaryForm,
  skills: skillsForm,
  experiences: experiencesForm,
  education: educationForm,
  motivation: motivationForm,
  slots: slotsForm,
};

type FormValues = { [Section in CvSection]: ReturnType<(typeof FORMS)[Section]['toValues']> };

// As a mapped type, a lookup by a generic key keeps a form's schema, values and fields correlated.
const FORMS_BY_SECTION: { [Section in CvSection]: SectionForm<Section, FormValues[Section]> } =
  FORMS;

interface SectionFormOptions<Section extends CvSection> {
  /** Fixed for the life of the component: give the component `key={section}`. */
  section: Section;
  /** The initial values are read from it once. */
  cv: EditableCv;
  onSubmit: (content: SectionContents[Section]) => Promise<void> | void;
  onChange?: () => void;
}

interface SectionFormState {
  /** The section's fields, and any error that belongs to none of them. */
  fields: ReactNode;
  submit: () => void;
  isSubmitting: boolean;
  hasChanges: boolean;
}

export function useSectionForm<Section extends CvSection>({
  section,
  cv,
  onSubmit,
  onChange,
}: SectionFormOptions<Section>): SectionFormState {
  const { t } = useTranslation('errors');
  const locale = useLocale();
  const sectionForm: SectionForm<Section, FormValues[Section]> = FORMS_BY_SECTION[section];
  const { schema, toValues, Fields } = sectionForm;
  const [defaultValues] = useState(() => toValues(cv, locale));
  const { form, errorBanner, ...formState } = useAppForm({
    schema,
    defaultValues,
    onSubmit,
    onChange,
    // In a long form, the invalid field may be off screen.
    onInvalid: () => showToast(t('api.validation_failed'), 'error'),
  });

  const fields = (
    <>
      <Fields form={form} cv={cv} />
      {errorBanner}
    </>
  );
  return { fields, ...formState };
}
