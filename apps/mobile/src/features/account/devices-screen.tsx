import type { DeviceSession } from '@onhand/core/contract/security';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/lib/api/call-api';
import { refreshQueries } from '@/lib/query/refresh-queries';
import { Button } from '@/ui/button';
import { confirmAction } from '@/ui/confirm';
import { ListGroup } from '@/ui/list';
import { QueryPlaceholder } from '@/ui/query-placeholder';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { showErrorToast, showToast } from '@/ui/toast';

import { DeviceRow } from './device-row';

const SESSIONS_KEY = ['sessions'];

function DeviceList({ sessions }: { sessions: DeviceSession[] }): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'devices' });
  const revocation = useMutation({
    mutationFn: (id: string | undefined) =>
      id ? callApi('DELETE /me/sessions/:id', { params: { id } }) : callApi('DELETE /me/sessions'),
    async onSuccess() {
      showToast(t('done'));
      await refreshQueries(SESSIONS_KEY);
    },
    onError: showErrorToast,
  });

  /** Without `sessionId`, revokes every other session. */
  async function confirmRevocation(title: string, sessionId?: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title,
      message: t('confirmMessage'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate(sessionId);
  }

  const hasOtherSessions = sessions.length > 1;
  return (
    <>
      <Text color="muted">{t(hasOtherSessions ? 'introduction' : 'onlyDevice')}</Text>
      <ListGroup>
        {sessions.map((session) => (
          <DeviceRow
            key={session.id}
            session={session}
            onSignOut={(name) => void confirmRevocation(t('confirmOne', { name }), session.id)}
          />
        ))}
      </ListGroup>
      {hasOtherSessions && (
        <Button
          variant="danger"
          label={t('signOutOthers')}
          isLoading={revocation.isPending}
          onPress={() => void confirmRevocation(t('confirmOthers'))}
        />
      )}
    </>
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation('account');
  const sessionsQuery = useQuery({
    queryKey: SESSIONS_KEY,
    queryFn: ({ signal }) => callApi('GET /me/sessions', { signal }),
    staleTime: 0,
  });
  return (
    <Screen title={t('devices.title')} backFallback="/settings">
      {sessionsQuery.data ? (
        <DeviceList sessions={sessionsQuery.data.items} />
      ) : (
        <QueryPlaceholder query={sessionsQuery} />
      )}
    </Screen>
  );
}
