import type { RecruiterProfile } from '@onhand/core/contract/recruiter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/ui/banner';

import { useVerificationRequest } from './verification-queries';

interface RenameWarningProps {
  profile: RecruiterProfile;
  newName: string;
}

export function RenameWarning({ profile, newName }: RenameWarningProps): ReactNode {
  const { t } = useTranslation('trust');
  const { data: request } = useVerificationRequest(profile.company_name);
  const status = profile.is_verified ? 'approved' : request?.status;
  if (newName.trim() === profile.company_name || !status || status === 'rejected') return null;
  return <Banner tone="danger" message={t(`verification.${status}.renameWarning`)} />;
}
