import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ThreadScreen } from '@/deferred-screens/screens';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { RequireUser } from '@/lib/navigation/require-user';

export default function ThreadRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireUser>
      <ThreadScreen
        conversationId={id}
        backFallback="/messages"
        onClose={() => navigateBack('/messages')}
      />
    </RequireUser>
  );
}
