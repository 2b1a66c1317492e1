import { useState, type ReactNode } from 'react';

import { callCandidate, type RevealedPhone } from './call-candidate';
import { PhoneSheet } from './phone-sheet';

interface Call {
  startCall: () => Promise<void>;
  /** Shows the number where no dialer is certain to open. The caller renders it. */
  phoneSheet: ReactNode;
}

/** The number stays in component state, so it reaches neither a cache nor the device's storage. */
export function useCall(candidateId: string): Call {
  const [phone, setPhone] = useState<RevealedPhone | null>(null);
  return {
    startCall: async () => setPhone(await callCandidate(candidateId)),
    phoneSheet: phone && <PhoneSheet phone={phone} onClose={() => setPhone(null)} />,
  };
}
