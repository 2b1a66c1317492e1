import { Linking, Platform } from 'react-native';

import { callApi } from '@/lib/api/call-api';

export interface RevealedPhone {
  e164: string;
  formatted: string;
}

/** Resolves to false on a device without a dialer, such as a tablet. */
export function openDialer(e164: string): Promise<boolean> {
  return Linking.openURL(`tel:${e164}`).then(
    () => true,
    () => false,
  );
}

/** Opens the dialer, and resolves to the number if the user may have to dial it themselves. */
export async function callCandidate(candidateId: string): Promise<RevealedPhone | null> {
  const { phone, formatted_phone } = await callApi('GET /candidates/:id/phone', {
    params: { id: candidateId },
  });
  const isDialerOpen = await openDialer(phone);
  // A browser does not report whether any program handled the link.
  if (isDialerOpen && Platform.OS !== 'web') return null;
  return { e164: phone, formatted: formatted_phone };
}
