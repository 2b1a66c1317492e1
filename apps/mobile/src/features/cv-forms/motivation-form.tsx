import type { SectionContents } from '@onhand/core/cv/content';
import { CV_LIMITS } from '@onhand/core/cv/limits';
import { sectionSchemas } from '@onhand/core/cv/section-schemas';
import { MIN_MOTIVATION_LENGTH_FOR_XP } from '@onhand/core/cv/xp';
import { cleanMultilineText, countCodePoints } from '@onhand/core/text/clean';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

import type { FieldsProps, SectionForm } from './form-types';

const PROMPTS = ['enjoyment', 'strength', 'pressure', 'start'] as const;

function MotivationFields({ form }: FieldsProps<SectionContents['motivation']>): ReactNode {
  const { t } = useTranslation('editor');

  function getLengthHint(text: string): string {
    const count = MIN_MOTIVATION_LENGTH_FOR_XP - countCodePoints(cleanMultilineText(text));
    return count > 0 ? t('motivation.remaining', { count }) : t('motivation.longEnough');
  }

  return (
    <>
      <form.AppField name="motivation">
        {(field) => (
          <field.TextField
            multiline
            label={t('motivation.label')}
            hint={getLengthHint(field.state.value)}
            counterLimit={CV_LIMITS.motivationLength}
          />
        )}
      </form.AppField>
      <Card className="gap-2">
        <Text variant="bodyStrong">{t('motivation.promptsTitle')}</Text>
        {PROMPTS.map((prompt) => (
          <Text key={prompt} color="muted">
            {t(`motivation.prompts.${prompt}`)}
          </Text>
        ))}
      </Card>
    </>
  );
}

export const motivationForm: SectionForm<'motivation'> = {
  schema: sectionSchemas.motivation,
  toValues: ({ motivation }) => ({ motivation }),
  Fields: MotivationFields,
};
