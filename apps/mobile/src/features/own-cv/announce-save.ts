import type { OwnCv } from '@onhand/core/contract/own-cv';

import { callApi } from '@/lib/api/call-api';
import { i18n } from '@/lib/i18n/i18n';
import { queryClient } from '@/lib/query/query-client';
import { showToast } from '@/ui/toast';

import { serverCvQuery, storeServerCv } from './queries';

const t = i18n.getFixedT(null, 'editor');

let areToastsSuspended = false;

/** Stops `announceSave` from showing toasts, until the returned function is called. */
export function suspendSaveToasts(): () => void {
  areToastsSuspended = true;
  return () => {
    areToastsSuspended = false;
  };
}

/** Stores the CV that a save returned, and reports the XP and rank that it earned. */
export async function announceSave(savedCv: OwnCv): Promise<void> {
  const previousXp = queryClient.getQueryData(serverCvQuery.queryKey)?.xp ?? savedCv.xp;
  storeServerCv(savedCv);
  if (areToastsSuspended) return;

  const xp = savedCv.xp - previousXp;
  if (xp <= 0) return showToast(t('saved.plain'));

  // Not through `ranksQuery`, whose fetch in flight may predate the save.
  const ranks = await callApi('GET /me/ranks').catch(() => null);
  const mainRank = ranks?.items[0];
  const message = mainRank?.is_visible
    ? t('saved.xpAndRank', { xp, position: mainRank.position })
    : i18n.t('xpGain', { xp });
  showToast(message, 'xp');
}
