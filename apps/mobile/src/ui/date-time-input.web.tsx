import { clsx } from 'clsx';
import { useId, type ReactNode } from 'react';

import type { DateTimeInputProps } from './date-time-input-types';
import { Field } from './field';

export function DateTimeInput({
  mode,
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: DateTimeInputProps): ReactNode {
  const messageId = useId();
  const { label, hint, error } = fieldProps;
  return (
    <Field {...fieldProps} messageId={messageId}>
      <input
        type={mode}
        value={value}
        min={minDate}
        max={maxDate}
        aria-label={label}
        aria-invalid={error !== undefined}
        aria-describedby={(error ?? hint) ? messageId : undefined}
        onChange={(event) => onChange(event.target.value)}
        className={clsx(
          'box-border min-h-[50px] w-full min-w-0 appearance-none rounded-control border border-solid',
          'bg-surface px-3.5 font-semibold text-base text-ink focus-within:border-2 focus-within:px-[13px]',
          error ? 'border-danger' : 'border-line focus-within:border-brand',
        )}
      />
    </Field>
  );
}
