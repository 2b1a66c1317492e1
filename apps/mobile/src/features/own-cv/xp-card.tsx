import type { OwnCv } from '@onhand/core/contract/own-cv';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';

import { Card } from '@/ui/card';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

/** The seeker's XP and completion, with `children` below. */
export function XpCard({ cv, children }: { cv: OwnCv; children?: ReactNode }): ReactNode {
  const { t } = useTranslation('editor');
  const completion = t('overview.completion', { percent: cv.completion_pct });
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="display">
          {cv.xp}
          {/* Android applies a nested line height to the whole line, which would clip the figure. */}
          <NativeText className="font-regular text-[0.875rem] tracking-normal text-muted">
            {' XP'}
          </NativeText>
        </Text>
        <Text variant="small" color="muted">
          {completion}
        </Text>
      </View>
      <ProgressBar percent={cv.completion_pct} label={completion} />
      {children}
    </Card>
  );
}
