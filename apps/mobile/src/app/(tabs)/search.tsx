import type { ReactNode } from 'react';

import { renderCvReportButton } from '@/features/report/report-button';
import { StackScreen } from '@/features/stack/stack-screen';

export default function StackRoute(): ReactNode {
  return <StackScreen renderCvActions={renderCvReportButton} />;
}
