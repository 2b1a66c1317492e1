import { toFieldErrors } from '@onhand/core/validation/field-errors';
import { createFormHook, revalidateLogic, useStore, type AnyFormApi } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import type { ZodType } from 'zod';

import { Banner } from '@/ui/banner';
import { ErrorBanner } from '@/ui/error-banner';

import { ApiError } from '../api/errors';
import { fieldComponents } from './bound-fields';
import { fieldContext, formContext } from './form-context';
import { toFormErrors, type FormErrors } from './form-errors';

const { useAppForm: useBaseForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents,
  formComponents: {},
});

type Validator<Values> = (input: { value: Values; formApi: AnyFormApi }) => FormErrors | undefined;

// TanStack Form has one type parameter per validator; only `onDynamic` is set here.
// prettier-ignore
export type AppFormApi<Values> = ReturnType<typeof useBaseForm<
  Values, undefined, undefined, undefined, undefined, undefined, undefined, undefined,
  Validator<Values>, undefined, undefined, unknown
>>;

interface AppFormOptions<Values, Output> {
  /** Checked on submit, then on every change. Its error paths must match the field names. */
  schema: ZodType<Output>;
  defaultValues: Values;
  /** Receives the parsed values. A rejection is shown, and the typed values are kept. */
  onSubmit: (output: Output) => Promise<void> | void;
  /** Called when the schema refuses a submission. */
  onInvalid?: () => void;
  /** Called when any field changes. */
  onChange?: () => void;
}

interface AppForm<Values> {
  form: AppFormApi<Values>;
  submit: () => void;
  isSubmitting: boolean;
  hasChanges: boolean;
  /** Shows an error that belongs to no field. Every form renders it. */
  errorBanner: ReactNode;
}

function setSubmitErrors(form: AnyFormApi, formErrors: FormErrors): void {
  form.setErrorMap({ onSubmit: formErrors });
}

export function useAppForm<Values, Output>({
  schema,
  defaultValues,
  onSubmit,
  onInvalid,
  onChange,
}: AppFormOptions<Values, Output>): AppForm<Values> {
  const [submitError, setSubmitError] = useState<unknown>(null);

  const validateValues: Validator<Values> = ({ value, formApi }) => {
    const { error } = schema.safeParse(value);
    return error && toFormErrors(formApi, toFieldErrors(error));
  };

  const form: AppFormApi<Values> = useBaseForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: validateValues },
    listeners: { onChange },
    onSubmitInvalid: onInvalid,
    async onSubmit({ value, formApi }) {
      try {
        await onSubmit(schema.parse(value));
      } catch (error) {
        if (error instanceof ApiError && error.fields) {
          setSubmitErrors(formApi, toFormErrors(formApi, error.fields));
        } else {
          setSubmitError(error);
        }
      }
    },
  });

  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const formMessage = useStore(form.store, (state) =>
    (state.errors as unknown[]).find((error) => typeof error === 'string'),
  );

  function submit(): void {
    if (form.state.isSubmitting) return;
    setSubmitError(null);
    // The server's previous errors would otherwise block this attempt.
    setSubmitErrors(form, { form: undefined, fields: {} });
    void form.handleSubmit();
  }

  function renderErrorBanner(): ReactNode {
    if (formMessage) return <Banner tone="danger" message={formMessage} />;
    return submitError ? <ErrorBanner error={submitError} onRetry={submit} /> : null;
  }

  return { form, submit, isSubmitting, hasChanges, errorBanner: renderErrorBanner() };
}
