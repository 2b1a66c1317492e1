import { CV_SECTIONS } from '@onhand/core/cv/constants';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditSectionScreen } from '@/deferred-screens/screens';
import { RequireUser } from '@/lib/navigation/require-user';

export default function EditSectionRoute(): ReactNode {
  const params = useLocalSearchParams();
  const section = CV_SECTIONS.find((knownSection) => knownSection === params.section);
  return (
    <RequireUser role="seeker">
      {section ? <EditSectionScreen key={section} section={section} /> : <Redirect href="/my-cv" />}
    </RequireUser>
  );
}
