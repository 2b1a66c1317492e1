import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text, type TextColor } from './text';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

const VARIANTS = {
  primary: { backgroundClass: 'bg-brand', color: 'on-brand' },
  soft: { backgroundClass: 'bg-brand-soft', color: 'brand' },
  danger: { backgroundClass: 'bg-danger-soft', color: 'danger' },
  ghost: { backgroundClass: 'bg-transparent', color: 'brand' },
  plain: { backgroundClass: 'bg-transparent', color: 'ink' },
} satisfies Record<string, { backgroundClass: string; color: TextColor }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  /** Shows a spinner and ignores presses, without removing keyboard focus. */
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

function ButtonFrame({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconSize,
  isLoading = false,
  isDisabled = false,
  className,
  children,
}: ButtonProps & { iconSize: number; children?: ReactNode }): ReactNode {
  const colors = useColors();
  const { backgroundClass, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      className={clsx('flex-row items-center justify-center', backgroundClass, className)}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon icon={icon} size={iconSize} color={color} />}
      {children}
    </Touchable>
  );
}

export function Button({ variant = 'primary', className, ...props }: ButtonProps): ReactNode {
  return (
    <ButtonFrame
      {...props}
      variant={variant}
      iconSize={20}
      className={clsx('gap-2 rounded-control px-4 py-3.5', className)}
    >
      <Text variant="bodyStrong" color={VARIANTS[variant].color} className="shrink text-center">
        {props.label}
      </Text>
    </ButtonFrame>
  );
}

/** A round button that shows only `icon`; `label` is its accessible name. */
export function IconButton({
  variant = 'plain',
  iconSize = 24,
  className,
  ...props
}: ButtonProps & { icon: IconComponent; iconSize?: number }): ReactNode {
  return (
    <ButtonFrame
      {...props}
      variant={variant}
      iconSize={iconSize}
      className={clsx('h-11 w-11 rounded-full', className)}
    />
  );
}
