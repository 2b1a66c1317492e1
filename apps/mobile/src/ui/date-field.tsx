import type { ReactNode } from 'react';

import { DateTimeInput } from './date-time-input';
import type { DateTimeInputProps } from './date-time-input-types';

/** A calendar date, written YYYY-MM-DD. */
export function DateField(props: Omit<DateTimeInputProps, 'mode'>): ReactNode {
  return <DateTimeInput {...props} mode="date" />;
}
