import type { RecruiterProfile } from '@onhand/core/contract/recruiter';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '@/lib/i18n/format';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ErrorBanner } from '@/ui/error-banner';
import { Icon } from '@/ui/icon';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';
import { Text } from '@/ui/text';

import { useVerificationRequest } from './verification-queries';
import { VerificationSheet } from './verification-sheet';

const STATUS_ICONS = {
  none: { icon: BadgeCheck, color: 'muted' },
  pending: { icon: Hourglass, color: 'muted' },
  approved: { icon: BadgeCheck, color: 'brand' },
  rejected: { icon: BadgeX, color: 'danger' },
} as const;

export function VerificationCard({ profile }: { profile: RecruiterProfile }): ReactNode {
  const { t } = useTranslation('trust');
  const { data: request, error, refetch } = useVerificationRequest(profile.company_name);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (request === undefined) {
    if (error) return <ErrorBanner error={error} onRetry={() => void refetch()} />;
    return (
      <SkeletonGroup>
        <Skeleton className="h-36" />
      </SkeletonGroup>
    );
  }

  const status = request?.status ?? 'none';
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon {...STATUS_ICONS[status]} />
        <Text variant="heading" headingLevel={2} className="flex-1">
          {status === 'approved'
            ? t(`verified.${profile.business_type}`)
            : t(`verification.${status}.title`)}
        </Text>
      </View>
      <Text variant="small" color="muted">
        {t(`verification.${status}.message`)}
      </Text>
      {request && (
        <Text variant="smallStrong">
          {request.rejection_reason ?? joinDetails([request.company_number, request.website])}
        </Text>
      )}
      {status !== 'approved' && (
        <Button
          variant="soft"
          label={t(`verification.${status}.action`)}
          onPress={() => setIsSheetOpen(true)}
          className="mt-1"
        />
      )}
      {isSheetOpen && (
        <VerificationSheet
          companyName={profile.company_name}
          previousRequest={request}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
