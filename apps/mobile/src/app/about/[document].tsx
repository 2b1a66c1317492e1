import { LEGAL_DOCUMENT_NAMES } from '@onhand/core/contract/constants';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LegalScreen } from '@/deferred-screens/screens';

export default function LegalRoute(): ReactNode {
  const params = useLocalSearchParams();
  const documentName = LEGAL_DOCUMENT_NAMES.find((name) => name === params.document);
  return documentName ? <LegalScreen documentName={documentName} /> : <Redirect href="/settings" />;
}
