import { MINUTE_MS, SECOND_MS } from '@onhand/core/durations';
import type { VNode } from 'preact';
import { ERROR_TEXTS } from './error-texts';
import { useFormFailure, useLocale, useTexts } from './page-context';
import { formatMinutes } from './time';

interface TextFieldProps {
  /** Also the element's id, so it is unique within a page. */
  name: string;
  label: string;
  hint?: string;
  defaultValue?: string | number;
  isMultiline?: boolean;
  inputMode?: 'numeric' | 'email' | 'search';
  autoComplete?: string;
}

/** Shows why the submitted form was refused. */
export function FormAlert(): VNode | null {
  const texts = useTexts(ERROR_TEXTS);
  const locale = useLocale();
  const error = useFormFailure()?.error;
  if (!error) return null;
  const retryMinutes = Math.ceil(((error.details.retryAfterSeconds ?? 0) * SECOND_MS) / MINUTE_MS);
  return (
    <p class="alert" role="alert">
      {texts.byCode[error.code] ?? texts.unknown}
      {retryMinutes > 0 && ` ${texts.retryIn(formatMinutes(retryMinutes, locale))}`}
    </p>
  );
}

export function useFieldError(name: string): string | undefined {
  const texts = useTexts(ERROR_TEXTS);
  const error = useFormFailure()?.error.details.fields?.[name];
  return error && (texts.byFieldCode[error.code]?.(error.limit) ?? texts.invalidField);
}

/** A required field. After a refused submission it holds what was typed, with its error. */
export function TextField(props: TextFieldProps): VNode {
  const { name, label, hint, defaultValue, isMultiline, inputMode, autoComplete = 'off' } = props;
  const submittedValue = useFormFailure()?.values[name];
  const error = useFieldError(name);
  const description = error ?? hint;
  const descriptionId = `${name}-description`;
  const Control = isMultiline ? 'textarea' : 'input';
  return (
    <div class="stack tight">
      <label for={name}>{label}</label>
      <Control
        class="input"
        id={name}
        name={name}
        value={typeof submittedValue === 'string' ? submittedValue : defaultValue}
        required
        inputMode={inputMode}
        autoComplete={autoComplete}
        aria-invalid={error ? true : undefined}
        aria-describedby={description && descriptionId}
      />
      {description && (
        <p id={descriptionId} class={error ? 'field-error' : 'small muted'}>
          {description}
        </p>
      )}
    </div>
  );
}
