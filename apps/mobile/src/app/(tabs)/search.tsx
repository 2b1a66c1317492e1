import type { ReactNode } from 'react';

import { renderCvReportButton } from '@/deferred-screens/cv-report-button';
import { StackScreen } from '@/features/stack/stack-screen';

export default function StackRoute(): ReactNode {
  return <StackScreen renderCvActions={renderCvReportButton} />;
}
