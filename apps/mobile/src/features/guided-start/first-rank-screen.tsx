import type { OwnCv } from '@onhand/core/contract/own-cv';
import { CV_LIMITS } from '@onhand/core/cv/limits';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SlotPresetChips } from '@/features/cv-forms/slot-preset-chips';
import { toHoursRows, toSlots, type HoursRow } from '@/features/cv-forms/slot-rows';
import { ranksQuery } from '@/features/own-cv/queries';
import { summarizeHours } from '@/features/own-cv/row-summaries';
import { saveSections } from '@/features/own-cv/save-sections';
import { useStackNames } from '@/features/own-cv/use-stack-names';
import { useIsOnline } from '@/lib/connectivity';
import { useLocale } from '@/lib/i18n/locale';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ListGroup, ListRow } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { showErrorToast, showToast } from '@/ui/toast';
import { XpBadge } from '@/ui/xp-badge';

function RankPanel({ xp }: { xp: number }): ReactNode {
  const { t } = useTranslation('onboarding', { keyPrefix: 'rank' });
  const isOnline = useIsOnline();
  const getStackName = useStackNames();
  const { data: ranks, isError } = useQuery(ranksQuery);
  const rank = ranks?.[0];

  if (!rank && (!isOnline || isError)) return <Banner message={t('unsynced')} />;
  if (!rank) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-52" />
      </SkeletonGroup>
    );
  }
  return (
    <View role="status" className="items-center gap-2 rounded-card bg-hero p-6">
      <Text color="on-hero" className="text-center">
        {t(rank.is_visible ? 'visible' : 'hidden')}
      </Text>
      <Text variant="hero" color="on-hero">
        {t('position', { position: rank.position })}
      </Text>
      <Text variant="lead" color="on-hero" className="text-center">
        {getStackName(rank)}
      </Text>
      <XpBadge xp={xp} />
    </View>
  );
}

/** Each tap on a preset is saved at once. */
function SlotsSection({ cv }: { cv: OwnCv }): ReactNode {
  const { t } = useTranslation(['onboarding', 'editor']);
  const locale = useLocale();
  const [rows, setRows] = useState(() => toHoursRows(cv.slots));

  function saveRows(nextRows: HoursRow[]): void {
    const slots = toSlots(nextRows);
    if (slots.length > CV_LIMITS.slotCount) return showToast(t('slots.full'), 'error');
    setRows(nextRows);
    saveSections(cv, [{ section: 'slots', content: { slots } }]).catch(showErrorToast);
  }

  return (
    <Section title={t('editor:slots.question')}>
      <Text color="muted">{t('slots.hint')}</Text>
      <SlotPresetChips rows={rows} onChange={saveRows} />
      {rows.length > 0 && (
        <ListGroup>
          {rows.map((row) => (
            <ListRow key={row.id} {...summarizeHours(row, locale)} />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}

export function FirstRankScreen({ cv }: { cv: OwnCv }): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  return (
    <Screen
      width="narrow"
      title={t('rank.title', { name: cv.first_name })}
      footer={<Button label={t('common:done')} onPress={() => navigateBack('/home')} />}
    >
      <RankPanel xp={cv.xp} />
      <SlotsSection cv={cv} />
    </Screen>
  );
}
