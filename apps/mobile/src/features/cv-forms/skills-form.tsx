import {
  getSkillKey,
  isCertificate,
  listSuggestedSkills,
  searchSkills,
  translateSkill,
} from '@onhand/core/catalog/skills';
import { CV_LIMITS } from '@onhand/core/cv/limits';
import { sectionSchemas } from '@onhand/core/cv/section-schemas';
import { createTextSchema } from '@onhand/core/validation/text';
import { useStore } from '@tanstack/react-form';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { appendSkill } from '@/lib/form/append-skill';
import { useLocale } from '@/lib/i18n/locale';
import { IconButton } from '@/ui/button';
import { Chip, ChipGroup, RemovableChip } from '@/ui/chip';
import { Field } from '@/ui/field';

import type { FieldsProps, SectionForm } from './form-types';
import { SelectionField } from './selection-field';
import { SuggestionChips } from './suggestion-chips';

const MAX_MATCH_COUNT = 6;

interface SkillsValues {
  skills: string[];
  typedSkill: string;
}

const typedSkillSchema = createTextSchema({ maxLength: CV_LIMITS.skillLength });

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
  const matches = validTypedSkill ? searchSkills(validTypedSkill, locale, MAX_MATCH_COUNT) : [];
  const suggestions = listSuggestedSkills(cv.activity_ids, locale);
  const certificates = suggestions.filter(isCertificate);
  const suggestedSkills = suggestions.filter((label) => !isCertificate(label));
  const selectedLabels = skills.map((label) => translateSkill(label, locale));
  const otherSkills = selectedLabels.filter((label) => !suggestions.includes(label));

  function addSkill(label: string | undefined): void {
    if (!label || isFull) return;
    form.setFieldValue('skills', appendSkill(skills, label));
    form.setFieldValue('typedSkill', '');
  }

  function removeSkill(label: string): void {
    const remainingSkills = skills.filter((skill) => getSkillKey(skill) !== getSkillKey(label));
    form.setFieldValue('skills', remainingSkills);
  }

  // A chosen suggestion stays in place, so that the next one does not move under the thumb.
  function renderSuggestions(title: string, labels: string[]): ReactNode {
    if (labels.length === 0) return null;
    return (
      <Field label={title}>
        <ChipGroup label={title}>
          {labels.map((label) => {
            const isSelected = selectedLabels.includes(label);
            return (
              <Chip
                key={label}
                label={label}
                isSelected={isSelected}
                isDisabled={isFull && !isSelected}
                onPress={() => (isSelected ? removeSkill(label) : addSkill(label))}
              />
            );
          })}
        </ChipGroup>
      </Field>
    );
  }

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
      <SuggestionChips
        title={t('skills.matches')}
        values={matches}
        isDisabled={isFull}
        onAdd={addSkill}
      />
      <form.AppField name="skills">
        {() => (
          <SelectionField label={t('sections.skills')} limit={CV_LIMITS.skillCount}>
            <ChipGroup label={t('sections.skills')}>
              {otherSkills.map((label) => (
                <RemovableChip key={label} label={label} onRemove={() => removeSkill(label)} />
              ))}
            </ChipGroup>
          </SelectionField>
        )}
      </form.AppField>
      {renderSuggestions(t('skills.suggested'), suggestedSkills)}
      {renderSuggestions(t('skills.certificates'), certificates)}
    </>
  );
}

export const skillsForm: SectionForm<'skills', SkillsValues> = {
  schema: skillsFormSchema,
  toValues: ({ skills }) => ({ skills, typedSkill: '' }),
  Fields: SkillsFields,
};
