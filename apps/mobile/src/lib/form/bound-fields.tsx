import type { ReactNode } from 'react';

import { getCurrencySymbol } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Chip, ChipGroup } from '@/ui/chip';
import { Field, type FieldProps } from '@/ui/field';
import { ListGroup } from '@/ui/list';
import { RadioGroup, type RadioOption } from '@/ui/radio-group';
import { SegmentedControl } from '@/ui/segmented-control';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import { TimeField } from '@/ui/time-field';

import { useBoundField } from './form-context';

type LabelProps = Omit<FieldProps, 'error'>;
type BoundTextProps = Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'>;
type ChoiceProps = LabelProps & { options: readonly RadioOption<string>[] };

function BoundTextField(props: BoundTextProps): ReactNode {
  const { value, error, onChange } = useBoundField<string>();
  return <TextField {...props} value={value} error={error} onChangeText={onChange} />;
}

function BoundMoneyField(props: BoundTextProps): ReactNode {
  const symbol = <Text color="muted">{getCurrencySymbol(useLocale())}</Text>;
  return <BoundTextField inputMode="decimal" trailing={symbol} {...props} />;
}

function BoundSwitch({ label, hint }: LabelProps): ReactNode {
  const { error, ...controlProps } = useBoundField<boolean>();
  return (
    <Field isLabelHidden label={label} error={error}>
      <ListGroup>
        <SwitchRow title={label} subtitle={hint} {...controlProps} />
      </ListGroup>
    </Field>
  );
}

function BoundRadioGroup({ options, ...labelProps }: ChoiceProps): ReactNode {
  const { error, ...controlProps } = useBoundField<string>();
  return (
    <Field {...labelProps} error={error}>
      <RadioGroup label={labelProps.label} options={options} {...controlProps} />
    </Field>
  );
}

function BoundSegmentedControl({ options, ...labelProps }: ChoiceProps): ReactNode {
  const { error, ...controlProps } = useBoundField<string>();
  return (
    <Field {...labelProps} error={error}>
      <SegmentedControl label={labelProps.label} options={options} {...controlProps} />
    </Field>
  );
}

function BoundTimeField(labelProps: LabelProps): ReactNode {
  return <TimeField {...labelProps} {...useBoundField<string>()} />;
}

export interface ChipOption {
  value: string | number;
  label: string;
  accessibilityLabel?: string;
}

function BoundCheckboxChips({
  options,
  ...labelProps
}: LabelProps & { options: readonly ChipOption[] }): ReactNode {
  const { value: selectedValues, error, onChange } = useBoundField<ChipOption['value'][]>();

  function toggleValue(value: ChipOption['value']): void {
    const otherValues = selectedValues.filter((selectedValue) => selectedValue !== value);
    onChange(selectedValues.includes(value) ? otherValues : [...otherValues, value]);
  }

  return (
    <Field {...labelProps} error={error}>
      <ChipGroup label={labelProps.label}>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            {...chipProps}
            isSelected={selectedValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

export const fieldComponents = {
  TextField: BoundTextField,
  MoneyField: BoundMoneyField,
  TimeField: BoundTimeField,
  CheckboxChips: BoundCheckboxChips,
  Switch: BoundSwitch,
  RadioGroup: BoundRadioGroup,
  SegmentedControl: BoundSegmentedControl,
};
