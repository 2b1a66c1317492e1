import { cleanMultilineText, countCodePoints } from '@onhand/core/text/clean';
import { clsx } from 'clsx';
import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Field, type FieldProps } from './field';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { useColors } from './use-colors';

/** React Native Web ignores `submitBehavior`, and reads the prop that it replaced. */
const KEEP_FOCUS_PROPS = { blurOnSubmit: false };

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'className' | 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconComponent;
  trailing?: ReactNode;
  /** Shows a character count against this limit. Unlike `maxLength`, it never truncates a paste. */
  counterLimit?: number;
  /** Large, centred, widely spaced characters, for a one-time code. */
  isCode?: boolean;
}

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactNode {
  const codePointCount = countCodePoints(cleanMultilineText(text));
  return (
    <Text variant="small" color={codePointCount > limit ? 'danger' : 'muted'}>
      {`${codePointCount} / ${limit}`}
    </Text>
  );
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-brand' : 'border-line';
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  counterLimit,
  isCode = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  const counter = counterLimit !== undefined && (
    <CharacterCounter text={inputProps.value ?? ''} limit={counterLimit} />
  );

  return (
    <Field {...{ label, isLabelHidden, hint, error, messageId, counter }}>
      <View
        className={clsx(
          'flex-row items-center gap-2 rounded-control bg-surface',
          // The padding offsets the wider focus border, so the text does not move.
          isFocused ? 'border-2 px-[13px] py-0' : 'border px-3.5 py-px',
          getBorderClass(hasError, isFocused),
        )}
      >
        {icon && <Icon icon={icon} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={hasError}
          aria-describedby={hasError || hint ? messageId : undefined}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          cursorColor={colors.brand}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={clsx(
            'min-w-0 flex-1 px-0 py-3 text-ink web:placeholder:text-muted',
            // Sizes without a line height, which shifts a single-line input's text on iOS.
            isCode ? 'font-extrabold text-[1.75rem]' : 'font-regular text-[1rem]',
            inputProps.multiline ? 'min-h-32' : 'min-h-[46px]',
          )}
          style={isCode && { textAlign: 'center', letterSpacing: 8 }}
          {...(inputProps.submitBehavior === 'submit' && KEEP_FOCUS_PROPS)}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
