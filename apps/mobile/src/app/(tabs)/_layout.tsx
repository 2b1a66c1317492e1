import type { ReactNode } from 'react';

import { useUnreadCount } from '@/features/chat/chat-queries';
import { TabNavigator } from '@/features/shell/tab-navigator';

export default function TabsLayout(): ReactNode {
  const unreadCount = useUnreadCount();
  return <TabNavigator badgeCounts={{ messages: unreadCount }} />;
}
