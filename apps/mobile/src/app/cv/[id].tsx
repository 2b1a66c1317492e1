import type { ReactNode } from 'react';

import { CvDetailScreen } from '@/features/cv-detail/cv-detail-screen';
import { renderCvReportButton } from '@/features/report/report-button';

export default function CvDetailRoute(): ReactNode {
  return <CvDetailScreen renderCvActions={renderCvReportButton} />;
}
