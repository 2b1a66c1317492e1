import { createFormHookContexts } from '@tanstack/react-form';

const contexts = createFormHookContexts();

export const { fieldContext, formContext } = contexts;

interface BoundField<Value> {
  value: Value;
  /** Already in the user's language. */
  error: string | undefined;
  onChange: (value: Value) => void;
}

/** The state of the enclosing `form.AppField`, for a component that renders it. */
export function useBoundField<Value>(): BoundField<Value> {
  const field = contexts.useFieldContext<Value>();
  const [error] = field.state.meta.errors as (string | undefined)[];
  return { value: field.state.value, error, onChange: field.handleChange };
}
