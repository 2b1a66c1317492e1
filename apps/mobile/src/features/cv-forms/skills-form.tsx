import {
  getSkillKey,
  isCertificate,
  listSuggestedSkills,
  searchSkills,
  translateSkill,
} from '@onhand/core/catalog/skills';
import { deduplicateBy } from '@onhand/core/collections';
import { CV_LIMITS } from '@onhand/core/cv/limits';
import { sectionSchemas } from '@onhand/core/cv/section-schemas';
import { createTextSchema } from '@onhand/core/validation/text';
import { useStore } from '@tanstack/react-form';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { useLocale } from '@/lib/i18n/locale';
import { IconButton } from '@/ui/button';
import { ChipGroup, RemovableChip } from '@/ui/chip';

import type { FieldsProps, SectionForm } from './form-types';
import { SelectionField } from './selection-field';
import { SuggestionChips } from './suggestion-chips';

const MAX_SUGGESTION_COUNT = 12;

interface SkillsValues {
  skills: string[];
  typedSkill: string;
}

const typedSkillSchema = createTextSchema({ maxLength: CV_LIMITS.skillLength });

function appendSkill(skills: string[], label: string): string[] {
  return label === '' ? skills : deduplicateBy([...skills, label], getSkillKey);
}

/** A skill that was typed but not yet added is saved with the others. */
const skillsFormSchema = z
  .object({ skills: z.array(z.string()), typedSkill: typedSkillSchema })
  .transform(({ skills, typedSkill }) => ({ skills: appendSkill(skills, typedSkill) }))
  .pipe(sectionSchemas.skills);

function SkillsFields({ form, cv }: FieldsProps<SkillsValues>): ReactNode {
  const { t } = useTranslation('editor');
  const locale = useLocale();
  const { skills, typedSkill } = useStore(form.store, (state) => state.values);
  const isFull = skills.length >= CV_LIMITS.skillCount;
  const validTypedSkill = typedSkillSchema.safeParse(typedSkill).data;

  function addSkill(label: string | undefined): void {
    if (!label || isFull) return;
    form.setFieldValue('skills', appendSkill(skills, label));
    form.setFieldValue('typedSkill', '');
  }

  function renderSuggestions(title: string, labels: string[]): ReactNode {
    const selectedKeys = skills.map(getSkillKey);
    const newLabels = labels.filter((label) => !selectedKeys.includes(getSkillKey(label)));
    const values = newLabels.slice(0, MAX_SUGGESTION_COUNT);
    return <SuggestionChips title={title} values={values} isDisabled={isFull} onAdd={addSkill} />;
  }

  const matches = validTypedSkill
    ? searchSkills(validTypedSkill, locale, MAX_SUGGESTION_COUNT)
    : [];
  const suggestions = listSuggestedSkills(cv.activity_ids, locale);
  const suggestedSkills = suggestions.filter((label) => !isCertificate(label));

  return (
    <>
      <form.AppField name="typedSkill">
        {(field) => (
          <field.TextField
            label={t('skills.input')}
            counterLimit={validTypedSkill === undefined ? CV_LIMITS.skillLength : undefined}
            enterKeyHint="done"
            submitBehavior="submit"
            onSubmitEditing={() => addSkill(validTypedSkill)}
            trailing={
              <IconButton
                variant="ghost"
                icon={Plus}
                label={t('skills.add')}
                isDisabled={!validTypedSkill || isFull}
                onPress={() => addSkill(validTypedSkill)}
                className="-mr-3"
              />
            }
          />
        )}
      </form.AppField>
      {renderSuggestions(t('skills.matches'), matches)}
      <form.AppField name="skills">
        {(field) => (
          <SelectionField label={t('sections.skills')} limit={CV_LIMITS.skillCount}>
            <ChipGroup label={t('sections.skills')}>
              {skills.map((label) => (
                <RemovableChip
                  key={label}
                  label={translateSkill(label, locale)}
                  onRemove={() => field.handleChange(skills.filter((other) => other !== label))}
                />
              ))}
            </ChipGroup>
          </SelectionField>
        )}
      </form.AppField>
      {renderSuggestions(t('skills.suggested'), suggestedSkills)}
      {renderSuggestions(t('skills.certificates'), suggestions.filter(isCertificate))}
    </>
  );
}

export const skillsForm: SectionForm<'skills', SkillsValues> = {
  schema: skillsFormSchema,
  toValues: ({ skills }) => ({ skills, typedSkill: '' }),
  Fields: SkillsFields,
};
