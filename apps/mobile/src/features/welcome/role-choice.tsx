import type { Role } from '@onhand/core/contract/endpoint';
import { clsx } from 'clsx';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ROLE_ICONS } from '@/features/auth/role-icons';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

interface RoleChoiceProps {
  role: Role;
  isPrimary?: boolean;
  onPress: () => void;
}

export function RoleChoice({ role, isPrimary = false, onPress }: RoleChoiceProps): ReactNode {
  const { t } = useTranslation(['welcome', 'auth']);
  const label = t(`auth:roles.${role}`);
  const hint = t(`${role}Hint`);
  const color = isPrimary ? 'on-brand' : 'ink';

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      className={clsx(
        'flex-row items-center gap-3 rounded-card border px-4 py-3',
        isPrimary ? 'border-brand bg-brand' : 'border-line bg-surface',
      )}
    >
      <Icon icon={ROLE_ICONS[role]} size={24} color={color} />
      <View className="flex-1">
        <Text variant="heading" color={color}>
          {label}
        </Text>
        <Text variant="small" color={isPrimary ? 'on-brand' : 'muted'}>
          {hint}
        </Text>
      </View>
      <Icon icon={ArrowRight} color={color} />
    </Touchable>
  );
}
