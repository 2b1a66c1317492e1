import { CONTRACT_TYPES, type SectionContents } from '@onhand/core/cv/content';
import { sectionSchemas } from '@onhand/core/cv/section-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldsProps, SectionForm } from './form-types';

function ContractsFields({ form }: FieldsProps<SectionContents['contracts']>): ReactNode {
  const { t } = useTranslation(['editor', 'cv']);
  const options = CONTRACT_TYPES.map((value) => ({ value, label: t(`cv:contractTypes.${value}`) }));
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
