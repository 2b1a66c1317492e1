import { useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecruiterAction } from '@/features/contact/use-recruiter-action';
import { requestPushPermissionOnce } from '@/features/notifications/push-permission';
import { useUser } from '@/lib/session/session-store';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { Touchable } from '@/ui/touchable';

import {
  deleteSavedSearch,
  findSavedSearch,
  savedSearchesQuery,
  saveSearch,
} from './saved-searches';
import type { CompleteSearch } from './stack-search';

/** Saves `search` for alerts, or deletes it. It renders nothing for a seeker. */
export function AlertButton({ search }: { search: CompleteSearch }): ReactNode {
  const { t } = useTranslation('saved');
  const role = useUser()?.role;
  const { data = [] } = useQuery({ ...savedSearchesQuery, enabled: role === 'recruiter' });
  const savedSearch = findSavedSearch(data, search);

  const { startAction, isPending } = useRecruiterAction(async () => {
    if (savedSearch) return deleteSavedSearch(savedSearch.id);
    await saveSearch(search);
    showToast(t('searches.saved'));
    void requestPushPermissionOnce();
  });

  if (role === 'seeker') return null;
  return (
    <Touchable
      role="checkbox"
      aria-checked={savedSearch !== undefined}
      aria-busy={isPending}
      onPress={startAction}
      className="flex-row items-center gap-1.5"
    >
      <Icon icon={savedSearch ? BellRing : Bell} size={16} color="brand" />
      <Text variant="smallStrong" color="brand">
        {t(savedSearch ? 'searches.alertOn' : 'searches.alertMe')}
      </Text>
    </Touchable>
  );
}
