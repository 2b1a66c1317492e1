import type { Education } from '@onhand/core/cv/content';
import { CV_LIMITS } from '@onhand/core/cv/limits';
import { educationInputSchema, sectionSchemas } from '@onhand/core/cv/section-schemas';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import type { EditableEducation } from '@/features/own-cv/editable-cv';
import { summarizeEducation, type RowSummary } from '@/features/own-cv/row-summaries';

import { createRowsSchema, hasNoText } from './blank-rows';
import type { FieldsProps, SectionForm } from './form-types';
import { RowListField } from './row-list-field';

type EducationRow = Record<keyof Education, string>;

interface EducationValues {
  education: EducationRow[];
}

const educationFormSchema = z
  .object({ education: createRowsSchema(educationInputSchema, hasNoText) })
  .transform((values): z.input<typeof sectionSchemas.education> => values)
  .pipe(sectionSchemas.education);

function createBlankRow(): EducationRow {
  return { id: randomUUID(), title: '', school: '', year: '' };
}

function toRow(education: EditableEducation): EducationRow {
  return { ...education, year: String(education.year ?? '') };
}

function summarizeRow(row: EducationRow): RowSummary | undefined {
  const education = educationInputSchema.safeParse(row).data;
  return education && summarizeEducation(education);
}

function EducationFields({ form }: FieldsProps<EducationValues>): ReactNode {
  const { t } = useTranslation('editor');

  const renderFields = (index: number): ReactNode => (
    <>
      <form.AppField name={`education[${index}].title`}>
        {(field) => <field.TextField label={t('education.title')} />}
      </form.AppField>
      <form.AppField name={`education[${index}].school`}>
        {(field) => <field.TextField label={t('education.school')} autoCapitalize="words" />}
      </form.AppField>
      <form.AppField name={`education[${index}].year`}>
        {(field) => (
          <field.TextField
            label={t('education.year')}
            hint={t('education.yearHint')}
            inputMode="numeric"
          />
        )}
      </form.AppField>
    </>
  );

  return (
    <form.AppField name="education">
      {() => (
        <RowListField
          section="education"
          limit={CV_LIMITS.educationCount}
          hint={t('education.note')}
          createRow={createBlankRow}
          summarizeRow={summarizeRow}
          renderFields={renderFields}
        />
      )}
    </form.AppField>
  );
}

export const educationForm: SectionForm<'education', EducationValues> = {
  schema: educationFormSchema,
  toValues: ({ education }) => ({
    education: education.length === 0 ? [createBlankRow()] : education.map(toRow),
  }),
  Fields: EducationFields,
};
