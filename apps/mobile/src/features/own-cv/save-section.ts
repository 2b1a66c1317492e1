import type { OwnCv } from '@onhand/core/contract/own-cv';
import { isCvVisible } from '@onhand/core/cv/visibility';
import type { SectionEdit } from '@onhand/core/outbox/entries';
import { onlineManager } from '@tanstack/react-query';

import { i18n } from '@/lib/i18n/i18n';
import { confirmAction } from '@/ui/confirm';
import { showToast } from '@/ui/toast';

import { getOutbox } from './outbox-store';

const t = i18n.getFixedT(null, 'editor');

async function confirmIfPublishing(cv: OwnCv, editedCv: OwnCv): Promise<boolean> {
  if (isCvVisible(cv) || !isCvVisible(editedCv)) return true;
  return confirmAction({
    title: t('publish.title'),
    message: t('publish.message'),
    confirmLabel: t('publish.confirm'),
  });
}

/** Resolves to true once `edit` is in the outbox, and to false if the user declines to publish. */
export async function saveSection(edit: SectionEdit): Promise<boolean> {
  if (!(await confirmIfPublishing(edit.baseCv, { ...edit.baseCv, ...edit.content }))) return false;
  await getOutbox().enqueueEdit(edit);
  if (!onlineManager.isOnline()) showToast(t('saved.offline'));
  return true;
}
