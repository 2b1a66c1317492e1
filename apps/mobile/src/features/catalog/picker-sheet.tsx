import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export interface PickerProps {
  isOpen: boolean;
  onClose: () => void;
  selectedIds: readonly number[];
  /** Receives the ids in the order in which they were chosen. */
  onChange: (selectedIds: number[]) => void;
  /** Allows several choices. Without it, a choice replaces the selection and closes the sheet. */
  maxCount?: number;
  /** Shown above the list while the search field is empty. */
  suggestions?: ReactNode;
}

interface PickerSheetProps extends PickerProps {
  title: string;
  children: ReactNode;
}

export function PickerSheet({
  title,
  isOpen,
  onClose,
  selectedIds,
  maxCount,
  children,
}: PickerSheetProps): ReactNode {
  const { t } = useTranslation(['catalog', 'common']);
  const selectedCount = selectedIds.length;
  const footer = maxCount !== undefined && (
    <>
      <Text role="status" variant="small" color="muted" className="text-center">
        {t(selectedCount < maxCount ? 'selection' : 'selectionFull', { selectedCount, maxCount })}
      </Text>
      <Button label={t('common:done')} onPress={onClose} />
    </>
  );

  return (
    <Sheet isFullHeight title={title} isOpen={isOpen} onClose={onClose} footer={footer}>
      {children}
    </Sheet>
  );
}
