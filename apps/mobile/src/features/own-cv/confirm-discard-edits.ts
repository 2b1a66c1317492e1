import { i18n } from '@/lib/i18n/i18n';
import { confirmAction } from '@/ui/confirm';

import { useOutboxStore } from './outbox-store';

const t = i18n.getFixedT(null, 'editor');

/** Sign-out erases the outbox. Resolves to true when it is empty, or when the user accepts. */
export async function confirmDiscardEdits(): Promise<boolean> {
  const entries = Object.values(useOutboxStore.getState().entries ?? {});
  if (entries.length === 0) return true;
  const sections = entries.map(({ section }) => t(`sections.${section}`)).join(', ');
  return confirmAction({
    title: t('signOut.title'),
    message: t('signOut.message', { sections }),
    confirmLabel: t('signOut.confirm'),
    cancelLabel: t('signOut.cancel'),
    isDestructive: true,
  });
}
