import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/ui/avatar';
import { Icon } from '@/ui/icon';

interface SelectableAvatarProps {
  name: string;
  photoUrl: string | null;
  isAvailable: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
}

/** A candidate's photo with a check mark. The enclosing control exposes the checked state. */
export function SelectableAvatar({
  isAvailable,
  isSelected,
  ...avatarProps
}: SelectableAvatarProps): ReactNode {
  return (
    <View className={isAvailable ? 'opacity-100' : 'opacity-40'}>
      <Avatar {...avatarProps} />
      {isSelected !== undefined && (
        <View
          className={clsx(
            'absolute -left-2 -top-2 h-7 w-7 items-center justify-center rounded-full border-2',
            isSelected ? 'border-brand bg-brand' : 'border-muted bg-surface',
          )}
        >
          {isSelected && <Icon icon={Check} size={18} color="on-brand" />}
        </View>
      )}
    </View>
  );
}
