import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getSignInHref } from '@/lib/navigation/sign-in-intent';
import { useUser } from '@/lib/session/session-store';
import { Avatar } from '@/ui/avatar';
import { ListGroup, ListRow } from '@/ui/list';
import { Section } from '@/ui/section';

export function AccountSection(): ReactNode {
  const { t } = useTranslation('settings');
  const user = useUser();
  return (
    <Section title={t('account.title')}>
      <ListGroup>
        {user ? (
          <ListRow
            leading={<Avatar isRound name={user.email} size={44} />}
            title={user.email}
            subtitle={t(`account.${user.role}`)}
          />
        ) : (
          <ListRow
            icon={LogIn}
            title={t('account.signIn')}
            subtitle={t('account.signInHint')}
            onPress={() => router.navigate(getSignInHref())}
          />
        )}
      </ListGroup>
    </Section>
  );
}
