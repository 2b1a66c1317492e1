import Flag from 'lucide-react-native/icons/flag';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/ui/list';

import { ReportSheet, type ReportSheetProps } from './report-sheet';

/** For a menu. The sheet is its child, because iOS presents a modal only from the topmost one. */
export function ReportRow({ target, blockAuthor }: Omit<ReportSheetProps, 'onClose'>): ReactNode {
  const { t } = useTranslation('trust');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={target.kind === 'business' ? Store : Flag}
        title={t(`report.titles.${target.kind}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReportSheet target={target} blockAuthor={blockAuthor} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
