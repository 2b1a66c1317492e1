import type { Conversation } from '@onhand/core/contract/chat';
import { PRODUCT_NAME } from '@onhand/core/product';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/ui/avatar';
import { Icon } from '@/ui/icon';

type Counterpart = Conversation['counterpart'];

const AVATAR_SIZE = 48;

export function useCounterpartName(counterpart: Counterpart): string {
  const { t } = useTranslation('chat');
  switch (counterpart?.role) {
    case 'seeker':
      return counterpart.first_name || t('names.unnamedCandidate');
    case 'recruiter':
      return counterpart.company_name;
    case 'support':
      return t('names.support', { product: PRODUCT_NAME });
    case undefined:
      return t('names.deletedAccount');
  }
}

export function CounterpartAvatar({ counterpart }: { counterpart: Counterpart }): ReactNode {
  const name = useCounterpartName(counterpart);
  if (counterpart && counterpart.role !== 'support') {
    const photoUrl = counterpart.role === 'seeker' ? counterpart.photo_url : null;
    return <Avatar isRound name={name} photoUrl={photoUrl} size={AVATAR_SIZE} />;
  }
  return (
    <View
      className="items-center justify-center rounded-full bg-brand-soft"
      style={{ width: AVATAR_SIZE, height: AVATAR_SIZE }}
    >
      <Icon
        icon={counterpart ? LifeBuoy : UserX}
        size={24}
        color={counterpart ? 'brand' : 'muted'}
      />
    </View>
  );
}
