import {
  BUSINESS_TYPES,
  recruiterEndpoints,
  type RecruiterProfile,
} from '@onhand/core/contract/recruiter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RenameWarning } from '@/features/verification/rename-warning';
import { VerificationCard } from '@/features/verification/verification-card';
import { useBoundField } from '@/lib/form/form-context';
import { useAppForm } from '@/lib/form/use-app-form';
import { useLeaveGuard } from '@/lib/form/use-leave-guard';
import { Button } from '@/ui/button';
import { Chip, ChipGroup } from '@/ui/chip';
import { Field } from '@/ui/field';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { saveRecruiterProfile } from './recruiter-profile';

const EMPTY_PROFILE: Partial<RecruiterProfile> = {
  company_name: '',
  business_type: undefined,
  contact_name: '',
};

function BusinessTypeField(): ReactNode {
  const { t } = useTranslation('contact');
  const { value, error, onChange } = useBoundField<string | undefined>();
  return (
    <Field label={t('business.type')} error={error}>
      <ChipGroup role="radiogroup" label={t('business.type')}>
        {BUSINESS_TYPES.map((businessType) => (
          <Chip
            key={businessType}
            role="radio"
            label={t(`businessTypes.${businessType}`)}
            isSelected={businessType === value}
            onPress={() => onChange(businessType)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

interface BusinessFormProps {
  /** Null before the first save. */
  profile: RecruiterProfile | null;
  onSaved?: () => void;
}

export function BusinessForm({ profile, onSaved }: BusinessFormProps): ReactNode {
  const { t } = useTranslation(['contact', 'common']);
  const { form, submit, isSubmitting, hasChanges, errorBanner } = useAppForm({
    schema: recruiterEndpoints.saveProfile.body,
    defaultValues: profile ?? EMPTY_PROFILE,
    async onSubmit(values) {
      await saveRecruiterProfile(values);
      if (profile) showToast(t('business.saved'));
      allowLeave();
      onSaved?.();
    },
  });
  const { allowLeave } = useLeaveGuard(hasChanges);
  const submitLabel = profile ? t('common:save') : t('business.saveAndContinue');

  return (
    <Screen
      title={t('business.title')}
      backFallback="/settings"
      width="narrow"
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={submit} />}
    >
      <Text color="muted">{t('business.introduction')}</Text>
      {errorBanner}
      <form.AppField name="company_name">
        {(field) => (
          <field.TextField
            label={t('business.companyName')}
            autoCapitalize="words"
            autoComplete="organization"
            autoCorrect={false}
          />
        )}
      </form.AppField>
      {profile && (
        <form.Subscribe selector={(state) => state.values.company_name ?? ''}>
          {(newName) => <RenameWarning profile={profile} newName={newName} />}
        </form.Subscribe>
      )}
      <form.AppField name="business_type">{() => <BusinessTypeField />}</form.AppField>
      <form.AppField name="contact_name">
        {(field) => (
          <field.TextField
            label={t('business.contactName')}
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
            enterKeyHint="done"
            onSubmitEditing={submit}
          />
        )}
      </form.AppField>
      {profile && <VerificationCard profile={profile} />}
    </Screen>
  );
}
