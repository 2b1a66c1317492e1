import { findActivity } from '@onhand/core/catalog/activities';
import type { SectionContents } from '@onhand/core/cv/content';
import { CV_LIMITS } from '@onhand/core/cv/limits';
import { sectionSchemas } from '@onhand/core/cv/section-schemas';
import type { ReactNode } from 'react';

import { ActivityPicker } from '@/features/catalog/activity-picker';
import { useLocale } from '@/lib/i18n/locale';

import { CatalogField } from './catalog-field';
import type { FieldsProps, SectionForm } from './form-types';
import { suggestActivityIds } from './suggest-activities';

function ActivitiesFields({ form }: FieldsProps<SectionContents['activities']>): ReactNode {
  const locale = useLocale();
  return (
    <form.AppField name="activity_ids">
      {(field) => (
        <CatalogField
          section="activities"
          limit={CV_LIMITS.activityCount}
          suggestedIds={suggestActivityIds(field.state.value)}
          getName={(id) => findActivity(id)?.name[locale] ?? '…'}
          Picker={ActivityPicker}
        />
      )}
    </form.AppField>
  );
}

export const activitiesForm: SectionForm<'activities'> = {
  schema: sectionSchemas.activities,
  toValues: ({ activity_ids }) => ({ activity_ids }),
  Fields: ActivitiesFields,
};
