import { sectionSchemas } from '@onhand/core/cv/section-schemas';
import { formatPhone } from '@onhand/core/validation/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldsProps, SectionForm } from './form-types';

interface IdentityValues {
  first_name: string;
  phone: string;
  allow_phone: boolean;
}

function IdentityFields({ form }: FieldsProps<IdentityValues>): ReactNode {
  const { t } = useTranslation('editor');
  return (
    <>
      <form.AppField name="first_name">
        {(field) => (
          <field.TextField
            label={t('identity.firstName')}
            autoComplete="given-name"
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
      </form.AppField>
      <form.AppField name="phone">
        {(field) => (
          <field.TextField
            label={t('identity.phone')}
            hint={t('identity.phoneHint')}
            inputMode="tel"
            autoComplete="tel"
          />
        )}
      </form.AppField>
      <form.AppField name="allow_phone">
        {(field) => (
          <field.Switch label={t('identity.allowPhone')} hint={t('identity.allowPhoneHint')} />
        )}
      </form.AppField>
    </>
  );
}

export const identityForm: SectionForm<'identity', IdentityValues> = {
  schema: sectionSchemas.identity,
  toValues: ({ first_name, phone, allow_phone }) => ({
    first_name,
    phone: phone ? formatPhone(phone) : '',
    allow_phone,
  }),
  Fields: IdentityFields,
};
