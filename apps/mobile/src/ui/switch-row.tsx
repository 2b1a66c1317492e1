import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A `ListGroup` row that is one switch, so the whole row is the target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const track = (
    <View
      className={clsx(
        'h-8 w-14 justify-center rounded-full px-1',
        value ? 'items-end bg-brand' : 'items-start bg-muted',
      )}
    >
      <View className="h-6 w-6 items-center justify-center rounded-full bg-surface">
        {value && <Icon icon={Check} size={14} color="brand" />}
      </View>
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={track}
    />
  );
}
