import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { Field, type FieldProps } from './field';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectFieldProps extends FieldProps {
  /** The chosen option's label. */
  value: string | undefined;
  placeholder: string;
  icon?: IconComponent;
  /** Opens the picker, usually a `Sheet`. */
  onPress: () => void;
}

export function SelectField({
  value,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const text = value ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={text === fieldProps.label ? text : `${fieldProps.label}, ${text}`}
        aria-haspopup="dialog"
        onPress={onPress}
        className={clsx(
          'flex-row items-center gap-2 rounded-control border bg-surface px-3.5 py-[13px]',
          fieldProps.error ? 'border-danger' : 'border-line',
        )}
      >
        {icon && <Icon icon={icon} size={18} />}
        <Text
          variant={value ? 'bodyStrong' : 'body'}
          color={value ? 'ink' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          className="flex-1"
        >
          {text}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
    </Field>
  );
}
