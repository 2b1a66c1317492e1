import { OFFER_LIMITS, type Offer } from '@onhand/core/contract/offer';
import { useStore } from '@tanstack/react-form';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { requestPushPermissionOnce } from '@/features/notifications/push-permission';
import { useAppForm } from '@/lib/form/use-app-form';
import { useLeaveGuard } from '@/lib/form/use-leave-guard';
import { getLocale } from '@/lib/i18n/locale';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { FieldRow } from '@/ui/field-row';
import { Screen } from '@/ui/screen';
import { showToast } from '@/ui/toast';

import { useRecipients } from '../recipients';
import { describeRefusal, listUnavailableRecipients } from '../refusals';
import { endSelection } from '../selection-store';
import { GrossTotal } from './gross-total';
import { CatalogSelectField, PlacesField, RecipientsField, ShiftDateField } from './offer-fields';
import { getDefaultValues, offerFormSchema, type OfferParams } from './offer-values';
import { sendOffer } from './send-offer';

const TIME_FIELD_NAMES = ['start_time', 'end_time'] as const;

interface OfferFormProps {
  params: OfferParams;
  template: Offer | null;
}

export function OfferForm({ params, template }: OfferFormProps): ReactNode {
  const { t } = useTranslation(['offers', 'errors']);
  const [clientId] = useState(randomUUID);
  const [defaultValues] = useState(() => getDefaultValues(params, template, getLocale()));
  const [refusal, setRefusal] = useState<string>();

  const { form, submit, isSubmitting, hasChanges, errorBanner } = useAppForm({
    schema: offerFormSchema,
    defaultValues,
    async onSubmit(values): Promise<void> {
      setRefusal(undefined);
      await sendOffer(clientId, values).then(showSentOffer, showRefusal);
    },
    // The field in error may be scrolled out of view.
    onInvalid: () => showToast(t('errors:api.validation_failed'), 'error'),
  });
  const { allowLeave } = useLeaveGuard(hasChanges);
  const recipients = useRecipients(useStore(form.store, (state) => state.values.candidate_ids));

  function showSentOffer(offer: Offer): void {
    endSelection();
    showToast(t('sent'));
    allowLeave();
    router.replace(`/shift/${offer.id}`);
    void requestPushPermissionOnce();
  }

  /** Rethrows an `error` that the form can translate by itself. */
  function showRefusal(error: unknown): void {
    const message = describeRefusal(error, recipients);
    if (!message) throw error;
    setRefusal(message);
    const unavailableIds = listUnavailableRecipients(error, recipients).map(({ id }) => id);
    form.setFieldValue('candidate_ids', (ids) => ids.filter((id) => !unavailableIds.includes(id)));
  }

  const footer = (
    <>
      {refusal !== undefined && <Banner tone="danger" message={refusal} />}
      {errorBanner}
      <form.Subscribe selector={(state) => state.values}>
        {(values) => <GrossTotal values={values} />}
      </form.Subscribe>
      <Button label={t('form.send')} isLoading={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <Screen title={t('offerShift')} backFallback="/search" footer={footer}>
      <form.AppField name="candidate_ids">
        {() => <RecipientsField recipients={recipients} />}
      </form.AppField>
      <FieldRow>
        <form.AppField name="activity_id">
          {() => <CatalogSelectField kind="activity" />}
        </form.AppField>
        <form.AppField name="city_id">{() => <CatalogSelectField kind="city" />}</form.AppField>
      </FieldRow>
      <form.AppField name="date">{() => <ShiftDateField />}</form.AppField>
      <FieldRow>
        {TIME_FIELD_NAMES.map((name) => (
          <form.AppField key={name} name={name}>
            {(field) => <field.TimeField label={t(`form.${name}`)} />}
          </form.AppField>
        ))}
      </FieldRow>
      <form.AppField name="hourly_rate">
        {(field) => <field.MoneyField label={t('form.hourlyRate')} />}
      </form.AppField>
      <form.AppField name="address">
        {(field) => <field.TextField autoComplete="street-address" label={t('form.address')} />}
      </form.AppField>
      <form.AppField name="places">{() => <PlacesField />}</form.AppField>
      <form.AppField name="note">
        {(field) => (
          <field.TextField
            multiline
            label={t('form.note')}
            placeholder={t('form.notePlaceholder')}
            counterLimit={OFFER_LIMITS.noteLength}
          />
        )}
      </form.AppField>
    </Screen>
  );
}
