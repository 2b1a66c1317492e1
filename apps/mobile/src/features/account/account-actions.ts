import { MINUTE_MS } from '@onhand/core/durations';
import { PRODUCT_NAME } from '@onhand/core/product';
import { noop } from '@tanstack/react-query';

import { callApi } from '@/lib/api/call-api';
import { isTransientError } from '@/lib/api/errors';
import { saveFile } from '@/lib/files/save-file';
import { refreshUser } from '@/lib/session/session-actions';
import { eraseSession, getUser } from '@/lib/session/session-store';

export async function downloadAccountData(): Promise<void> {
  const accountData = await callApi('GET /me/export', { timeoutMs: MINUTE_MS });
  await saveFile({
    name: `${PRODUCT_NAME.toLowerCase()}-data.json`,
    mimeType: 'application/json',
    content: JSON.stringify(accountData, null, 2),
  });
}

/** Erases the account from the server, then from this device. */
export async function deleteAccount(userId: string): Promise<void> {
  try {
    await callApi('DELETE /me');
  } catch (error) {
    if (!isTransientError(error)) throw error;
    // If only the response was lost, the deletion has ended the session.
    await refreshUser().catch(noop);
    if (getUser()) throw error;
  }
  await eraseSession(userId);
}
