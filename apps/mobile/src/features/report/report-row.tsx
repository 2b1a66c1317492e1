import Flag from 'lucide-react-native/icons/flag';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/ui/list';

import type { ReportTarget } from './report-sheet';

interface ReportRowProps {
  target: ReportTarget;
  onSelect: (target: ReportTarget) => void;
}

export function ReportRow({ target, onSelect }: ReportRowProps): ReactNode {
  const { t } = useTranslation('trust');
  return (
    <ListRow
      icon={target.kind === 'business' ? Store : Flag}
      title={t(`report.titles.${target.kind}`)}
      onPress={() => onSelect(target)}
    />
  );
}
