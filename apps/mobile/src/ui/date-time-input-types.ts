import type { FieldProps } from './field';

export interface DateTimeInputProps extends FieldProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm. A browser reports an incomplete entry as an empty string. */
  value: string;
  onChange: (value: string) => void;
  /** YYYY-MM-DD. Browsers still accept a typed date outside the range, so validate it too. */
  minDate?: string;
  maxDate?: string;
}
