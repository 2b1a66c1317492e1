import type { ReactNode } from 'react';

import { TabNavigator } from '@/features/shell/tab-navigator';

export default function TabsLayout(): ReactNode {
  return <TabNavigator />;
}
