import type { OwnCv } from '@onhand/core/contract/own-cv';
import { hasRequiredSections } from '@onhand/core/cv/visibility';
import type { SectionEdit } from '@onhand/core/outbox/entries';
import { onlineManager } from '@tanstack/react-query';

import { i18n } from '@/lib/i18n/i18n';
import { createStoredValue, getAccountStorageKey } from '@/lib/storage';
import { confirmAction } from '@/ui/confirm';
import { showToast } from '@/ui/toast';

import { getOutbox } from './outbox-store';

const t = i18n.getFixedT(null, 'editor');

/**
 * Asks, once per account and device, before the save that completes the required sections. It also
 * asks while availability is off, because the switch or a return date then publishes with no save.
 */
async function confirmIfPublishing(cv: OwnCv, editedCv: OwnCv): Promise<boolean> {
  if (hasRequiredSections(cv) || !hasRequiredSections(editedCv)) return true;
  const storedConsent = createStoredValue<boolean>(getAccountStorageKey(cv.id, 'publish-consent'));
  if (await storedConsent.read()) return true;

  const isConfirmed = await confirmAction({
    title: t(cv.is_available ? 'publish.title' : 'publish.titleWhileOff'),
    message: t('publish.message'),
    confirmLabel: cv.is_available ? t('publish.confirm') : i18n.t('continue'),
  });
  if (isConfirmed) await storedConsent.write(true);
  return isConfirmed;
}

/** Resolves to true once `edits` are in the outbox, and to false if the user declines to publish. */
export async function saveSections(
  baseCv: OwnCv,
  edits: readonly Omit<SectionEdit, 'baseCv'>[],
): Promise<boolean> {
  const editedCv = edits.reduce<OwnCv>((cv, { content }) => ({ ...cv, ...content }), baseCv);
  if (!(await confirmIfPublishing(baseCv, editedCv))) return false;
  for (const edit of edits) await getOutbox().enqueueEdit({ ...edit, baseCv });
  if (!onlineManager.isOnline()) showToast(t('saved.offline'));
  return true;
}
