import type { PublicCv } from '@onhand/core/contract/candidates';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/lib/session/session-store';
import { IconButton } from '@/ui/button';

import { ReportSheet, type ReportTarget } from './report-sheet';

/** For a screen's header. Renders nothing on the user's own CV. */
export function ReportButton({ target }: { target: ReportTarget }): ReactNode {
  const { t } = useTranslation('trust');
  const [isOpen, setIsOpen] = useState(false);
  if (useUser()?.id === target.target_id) return null;
  return (
    <>
      <IconButton
        icon={Flag}
        iconSize={22}
        label={t(`report.titles.${target.kind}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReportSheet target={target} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function renderCvReportButton(cv: PublicCv): ReactNode {
  return <ReportButton target={{ kind: 'cv', target_id: cv.id }} />;
}
