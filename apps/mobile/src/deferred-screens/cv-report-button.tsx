import type { PublicCv } from '@onhand/core/contract/candidates';
import type { ReactNode } from 'react';

import { ReportButton } from '@/features/report/report-button';

import { ReportSheet } from './screens';

export function renderCvReportButton(cv: PublicCv): ReactNode {
  return <ReportButton target={{ kind: 'cv', target_id: cv.id }} Sheet={ReportSheet} />;
}
