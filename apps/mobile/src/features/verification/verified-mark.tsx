import type { RecruiterProfile } from '@onhand/core/contract/recruiter';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '@/lib/i18n/format';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

type Business = Pick<RecruiterProfile, 'business_type' | 'is_verified'>;

/** "Verified restaurant", or undefined unless staff have verified `business`. */
export function useVerifiedLabel(business: Business | null): string | undefined {
  const { t } = useTranslation('trust');
  return business?.is_verified ? t(`verified.${business.business_type}`) : undefined;
}

interface VerifiedMarkProps {
  business: Business | null;
  /** Follows the label, on the same line. */
  detail?: string;
}

/** Renders nothing for an unverified business. */
export function VerifiedMark({ business, detail }: VerifiedMarkProps): ReactNode {
  const label = useVerifiedLabel(business);
  if (!label) return null;
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={BadgeCheck} size={16} color="brand" />
      <Text
        variant="smallStrong"
        color="brand"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        className="shrink"
      >
        {joinDetails([label, detail])}
      </Text>
    </View>
  );
}
