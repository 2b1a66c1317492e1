import { authEndpoints } from '@onhand/core/contract/auth';
import { ROLES, type Role } from '@onhand/core/contract/endpoint';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentNote } from '@/features/legal/consent-note';
import { useAppForm } from '@/lib/form/use-app-form';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';

import { ROLE_ICONS } from './role-icons';
import { StepLayout } from './step-layout';

const roleFormSchema = authEndpoints.verifyCode.body.pick({ role: true }).required();

interface RoleStepProps {
  defaultRole: Role | undefined;
  onSubmit: (role: Role) => Promise<void>;
}

export function RoleStep({ defaultRole, onSubmit }: RoleStepProps): ReactNode {
  const { t } = useTranslation('auth');
  const { form, submit, isSubmitting, errorBanner } = useAppForm({
    schema: roleFormSchema,
    defaultValues: { role: defaultRole },
    onSubmit: ({ role }) => onSubmit(role),
  });
  const options = ROLES.map((role) => ({
    value: role,
    label: t(`roles.${role}`),
    description: t(`role.${role}Description`),
    icon: ROLE_ICONS[role],
  }));

  return (
    <StepLayout
      title={t('title')}
      heading={t('role.heading')}
      message={t('role.message')}
      footer={
        <>
          <ConsentNote />
          <Button label={t('role.submit')} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <form.AppField name="role">
        {(field) => <field.RadioGroup isLabelHidden label={t('role.label')} options={options} />}
      </form.AppField>
      <Banner message={t('role.warning')} />
      {errorBanner}
    </StepLayout>
  );
}
