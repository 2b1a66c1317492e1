import Flag from 'lucide-react-native/icons/flag';
import { Suspense, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/lib/session/session-store';
import { IconButton } from '@/ui/button';

import type { ReportSheetProps, ReportTarget } from './report-sheet';

interface ReportButtonProps {
  target: ReportTarget;
  /** Passed in, so that the first web page can download the form when it opens. */
  Sheet: ComponentType<ReportSheetProps>;
}

/** For a screen's header. Renders nothing on the user's own CV. */
export function ReportButton({ target, Sheet }: ReportButtonProps): ReactNode {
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
      <Suspense>{isOpen && <Sheet target={target} onClose={() => setIsOpen(false)} />}</Suspense>
    </>
  );
}
