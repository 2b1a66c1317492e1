import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBoundField } from '@/lib/form/form-context';
import { Field } from '@/ui/field';

interface SelectionFieldProps {
  label: string;
  limit: number;
  children: ReactNode;
}

/** Shows the enclosing list field's items, with their count against `limit` or its error. */
export function SelectionField({ label, limit, children }: SelectionFieldProps): ReactNode {
  const { t } = useTranslation('editor');
  const { value: items, error } = useBoundField<unknown[]>();
  const selectedCount = items.length;
  const hintKey = selectedCount < limit ? 'selection.count' : 'selection.full';
  return (
    <Field isLabelHidden label={label} hint={t(hintKey, { selectedCount, limit })} error={error}>
      {children}
    </Field>
  );
}
