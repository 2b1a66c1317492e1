import type { Offer } from '@onhand/core/contract/offer';
import { useMutation } from '@tanstack/react-query';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { downloadFile } from '@/lib/api/call-api';
import { saveFile } from '@/lib/files/save-file';
import { ListRow } from '@/ui/list';
import { showErrorToast } from '@/ui/toast';

async function saveCalendarFile({ id, date }: Offer): Promise<void> {
  const content = await downloadFile('GET /offers/:id/calendar', { params: { id } });
  await saveFile({ name: `shift-${date}.ics`, mimeType: 'text/calendar', content });
}

export function CalendarRow({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation('offers');
  const download = useMutation({ mutationFn: saveCalendarFile, onError: showErrorToast });
  return (
    <ListRow
      icon={CalendarPlus}
      title={t('shift.addToCalendar')}
      trailing={null}
      isDisabled={download.isPending}
      onPress={() => download.mutate(offer)}
    />
  );
}
