import { i18n } from '@/lib/i18n/i18n';
import { confirmAction } from '@/ui/confirm';

/** Asks whether to drop unsaved changes. */
export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    isDestructive: true,
  });
}

/** For a form in a sheet or a step: returns `onClose`, preceded by a question if `hasChanges`. */
export function guardClose(hasChanges: boolean, onClose: () => void): () => void {
  async function closeIfConfirmed(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) onClose();
  }
  return () => void closeIfConfirmed();
}
