import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type Role } from 'react-native';

import { toggleKeyProps } from './toggle-key-props';

const TOGGLE_ROLES: Role[] = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control: a role, a 44-point target, and pressed and disabled states. */
export function Touchable({
  role = 'button',
  className,
  ...pressableProps
}: PressableProps): ReactNode {
  return (
    <Pressable
      role={role}
      className={clsx(
        'min-h-11 min-w-11 active:opacity-70',
        pressableProps.disabled && 'opacity-50',
        className,
      )}
      {...(TOGGLE_ROLES.includes(role) && toggleKeyProps)}
      {...pressableProps}
    />
  );
}
