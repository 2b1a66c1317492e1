import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { DATE_TEMPLATE } from '@/lib/dates';
import { formatDate } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';

import { Button } from './button';
import type { DateTimeInputProps } from './date-time-input-types';
import { SelectField } from './select-field';
import { Sheet } from './sheet';
import { useColors } from './use-colors';

const MODES = {
  date: {
    icon: Calendar,
    template: DATE_TEMPLATE,
    placeholder: '--/--/----',
    iosDisplay: 'inline',
  },
  time: { icon: Clock, template: 'HH:mm', placeholder: '--:--', iosDisplay: 'spinner' },
} as const;

/** A date without a clock change, on which every time of day exists. */
const TIME_REFERENCE_DATE = '2001-01-15';

function toPickerDate(value: string, mode: DateTimeInputProps['mode']): Date {
  if (mode === 'time') return dayjs(`${TIME_REFERENCE_DATE}T${value || '12:00'}`).toDate();
  return value === '' ? new Date() : dayjs(value).toDate();
}

/** Opens the system dialog on Android, and a sheet with the system picker on iOS. */
export function DateTimeInput({
  mode,
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: DateTimeInputProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, template, placeholder, iosDisplay } = MODES[mode];
  const displayedValue = value && mode === 'date' ? formatDate(value, locale) : value;

  function commitDate(date: Date): void {
    onChange(dayjs(date).format(template));
  }

  const pickerProps = {
    mode,
    value: toPickerDate(value, mode),
    minimumDate: minDate ? dayjs(minDate).toDate() : undefined,
    maximumDate: maxDate ? dayjs(maxDate).toDate() : undefined,
    onValueChange: (_event: unknown, date: Date) => commitDate(date),
  };

  function openPicker(): void {
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true });
    else setIsSheetOpen(true);
  }

  function confirmSheet(): void {
    // The picker reports only changes, so an empty field takes the value that is displayed.
    if (value === '') commitDate(pickerProps.value);
    setIsSheetOpen(false);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={icon}
        value={displayedValue || undefined}
        placeholder={placeholder}
        onPress={openPicker}
      />
      <Sheet
        title={fieldProps.label}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label={t('done')} onPress={confirmSheet} />}
      >
        <DateTimePicker
          {...pickerProps}
          display={iosDisplay}
          locale={locale}
          accentColor={colors.brand}
          style={{ alignSelf: 'center' }}
        />
      </Sheet>
    </>
  );
}
