import type { SectionContents } from '@onhand/core/cv/content';
import { sectionSchemas } from '@onhand/core/cv/section-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCvOptions } from '@/lib/form/use-cv-options';

import type { FieldsProps, SectionForm } from './form-types';

function ContractsFields({ form }: FieldsProps<SectionContents['contracts']>): ReactNode {
  const { t } = useTranslation('editor');
  const options = useCvOptions().contractTypes;
  return (
    <form.AppField name="contract_types">
      {(field) => (
        <field.CheckboxChips isLabelHidden label={t('sections.contracts')} options={options} />
      )}
    </form.AppField>
  );
}

export const contractsForm: SectionForm<'contracts'> = {
  schema: sectionSchemas.contracts,
  toValues: ({ contract_types }) => ({ contract_types }),
  Fields: ContractsFields,
};
