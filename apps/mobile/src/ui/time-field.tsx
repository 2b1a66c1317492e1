import type { ReactNode } from 'react';

import { DateTimeInput } from './date-time-input';
import type { DateTimeInputProps } from './date-time-input-types';

/** A time of day, written HH:mm. */
export function TimeField(
  props: Omit<DateTimeInputProps, 'mode' | 'minDate' | 'maxDate'>,
): ReactNode {
  return <DateTimeInput {...props} mode="time" />;
}
