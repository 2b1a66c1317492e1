import type { Offer } from '@onhand/core/contract/offer';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfferMutation } from '@/features/offers/offer-queries';
import { confirmAction } from '@/ui/confirm';
import { ListRow } from '@/ui/list';

interface CancelRowProps {
  title: string;
  /** Explains the consequences in the confirmation dialog. */
  message: string;
  requestCancellation: () => Promise<Offer>;
}

export function CancelRow({ title, message, requestCancellation }: CancelRowProps): ReactNode {
  const { t } = useTranslation('offers');
  const cancellation = useOfferMutation(requestCancellation);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title,
      message,
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate();
  }

  return (
    <ListRow
      isDestructive
      icon={CalendarX}
      title={title}
      trailing={null}
      isDisabled={cancellation.isPending}
      onPress={() => void confirmCancellation()}
    />
  );
}
