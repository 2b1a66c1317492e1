import type { PushData } from '@onhand/core/contract/device';
import type { Locale } from '@onhand/core/locale';
import { PRODUCT_NAME } from '@onhand/core/product';
import type { Database } from '../../db/database';
import { loadDisplayNames } from '../recruiters/display-names';

const SUPPORT_NAMES = { en: `The ${PRODUCT_NAME} team`, fr: `L’équipe ${PRODUCT_NAME}` };
const UNNAMED_CANDIDATE_NAMES = { en: 'A candidate', fr: 'Un candidat' };

/** Null is support. */
type SenderId = string | null;

export function getThreadData(conversationId: string): PushData {
  return { conversationId, path: `/thread/${conversationId}` };
}

/** Returns a function that names any of `senderIds` in each language. */
export async function loadSenderNames(
  db: Database,
  senderIds: SenderId[],
): Promise<(senderId: SenderId) => Record<Locale, string>> {
  const userIds = senderIds.filter((senderId) => senderId !== null);
  const namesById = await loadDisplayNames(db, userIds);
  return (senderId) => {
    if (senderId === null) return SUPPORT_NAMES;
    const name = namesById.get(senderId);
    return name ? { en: name, fr: name } : UNNAMED_CANDIDATE_NAMES;
  };
}
