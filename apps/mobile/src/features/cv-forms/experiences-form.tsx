import type { Experience } from '@onhand/core/cv/content';
import { CV_LIMITS } from '@onhand/core/cv/limits';
import { experienceInputSchema, sectionSchemas } from '@onhand/core/cv/section-schemas';
import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import type { EditableExperience } from '@/features/own-cv/editable-cv';
import { summarizeExperience, type RowSummary } from '@/features/own-cv/row-summaries';
import { useLocale } from '@/lib/i18n/locale';
import { Banner } from '@/ui/banner';
import { FieldRow } from '@/ui/field-row';

import { createRowsSchema, hasNoText } from './blank-rows';
import type { FieldsProps, SectionForm } from './form-types';
import { RowListField } from './row-list-field';

/** A numeric keypad has no slash. Android lacks this type, and shows its full keyboard. */
const MONTH_KEYBOARD = 'numbers-and-punctuation';

type ExperienceRow = Record<keyof Experience, string> &
  Pick<EditableExperience, 'has_approximate_dates'>;

interface ExperiencesValues {
  experiences: ExperienceRow[];
}

const experiencesFormSchema = z
  .object({ experiences: createRowsSchema(experienceInputSchema, hasNoText) })
  .transform((values): z.input<typeof sectionSchemas.experiences> => values)
  .pipe(sectionSchemas.experiences);

function createBlankRow(): ExperienceRow {
  const id = randomUUID();
  return { id, title: '', employer: '', start_month: '', end_month: '', description: '' };
}

function formatMonthInput(month: string | null): string {
  return month ? dayjs(month).format('MM/YYYY') : '';
}

function toRow(experience: EditableExperience): ExperienceRow {
  return {
    ...experience,
    start_month: formatMonthInput(experience.start_month),
    end_month: formatMonthInput(experience.end_month),
  };
}

function ExperiencesFields({ form }: FieldsProps<ExperiencesValues>): ReactNode {
  const { t } = useTranslation('editor');
  const locale = useLocale();

  function summarizeRow(row: ExperienceRow): RowSummary | undefined {
    if (row.has_approximate_dates) return undefined;
    const experience = experienceInputSchema.safeParse(row).data;
    return experience && summarizeExperience(experience, locale);
  }

  const renderFields = (index: number, row: ExperienceRow): ReactNode => (
    <>
      <form.AppField name={`experiences[${index}].title`}>
        {(field) => (
          <field.TextField label={t('experiences.title')} autoComplete="organization-title" />
        )}
      </form.AppField>
      <form.AppField name={`experiences[${index}].employer`}>
        {(field) => (
          <field.TextField
            label={t('experiences.employer')}
            autoComplete="organization"
            autoCapitalize="words"
          />
        )}
      </form.AppField>
      {row.has_approximate_dates && <Banner message={t('experiences.approximateDates')} />}
      <FieldRow>
        {(['start', 'end'] as const).map((bound) => (
          <form.AppField key={bound} name={`experiences[${index}].${bound}_month`}>
            {(field) => (
              <field.TextField
                keyboardType={MONTH_KEYBOARD}
                label={t(`experiences.${bound}`)}
                hint={t(`experiences.${bound}Hint`)}
                placeholder={t('experiences.monthPlaceholder')}
              />
            )}
          </form.AppField>
        ))}
      </FieldRow>
      <form.AppField name={`experiences[${index}].description`}>
        {(field) => (
          <field.TextField
            multiline
            label={t('experiences.description')}
            counterLimit={CV_LIMITS.descriptionLength}
          />
        )}
      </form.AppField>
    </>
  );

  return (
    <form.AppField name="experiences">
      {() => (
        <RowListField
          section="experiences"
          limit={CV_LIMITS.experienceCount}
          hint={t('experiences.note')}
          createRow={createBlankRow}
          summarizeRow={summarizeRow}
          renderFields={renderFields}
        />
      )}
    </form.AppField>
  );
}

export const experiencesForm: SectionForm<'experiences', ExperiencesValues> = {
  schema: experiencesFormSchema,
  toValues: ({ experiences }) => ({
    experiences: experiences.length === 0 ? [createBlankRow()] : experiences.map(toRow),
  }),
  Fields: ExperiencesFields,
};
