import type { ReactNode } from 'react';

import { renderCvReportButton } from '@/deferred-screens/cv-report-button';
import { CvDetailScreen } from '@/features/cv-detail/cv-detail-screen';

export default function CvDetailRoute(): ReactNode {
  return <CvDetailScreen renderCvActions={renderCvReportButton} />;
}
