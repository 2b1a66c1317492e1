import type { OwnCv } from '@onhand/core/contract/own-cv';
import type { CvSection } from '@onhand/core/cv/content';
import { scoreCv } from '@onhand/core/cv/xp';
import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { xpRulesQuery } from '@/features/own-cv/queries';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { XpBadge } from '@/ui/xp-badge';

/** The XP of the section's next award, or its total once it is complete. */
export function SectionXp({ cv, section }: { cv: OwnCv; section: CvSection }): ReactNode {
  const { t } = useTranslation();
  const { data: rules } = useQuery(xpRulesQuery);
  const score = rules && scoreCv(cv, rules).sections.find((item) => item.section === section);
  if (!score || score.pointsPerAward === 0) return null;

  const { awardCount, maxAwardCount, pointsPerAward } = score;
  if (awardCount < maxAwardCount) return <XpBadge isGain xp={pointsPerAward} />;
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={Check} size={16} color="brand" />
      <Text variant="smallStrong" color="muted">
        {t('xp', { xp: awardCount * pointsPerAward })}
      </Text>
    </View>
  );
}
