import type { HeldXp } from '@onhand/core/contract/insight';
import type { OwnCv } from '@onhand/core/contract/own-cv';
import { MAX_STREAK_REWARD_COUNT, STREAK_RUN_DAYS } from '@onhand/core/cv/streak';
import { scoreCv, type SectionScore, type XpRules } from '@onhand/core/cv/xp';
import { useQuery } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import Scale from 'lucide-react-native/icons/scale';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/features/own-cv/loading-state';
import { serverCvQuery, xpRulesQuery } from '@/features/own-cv/queries';
import { joinDetails } from '@/lib/i18n/format';
import { ListGroup, ListRow } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { XpBadge } from '@/ui/xp-badge';

import { heldXpQuery } from './queries';

const PRINCIPLES = [
  { name: 'order', icon: Zap },
  { name: 'ties', icon: Clock },
  { name: 'fairness', icon: Scale },
] as const;

interface PointsSectionProps {
  cv: OwnCv;
  rules: XpRules;
  heldXp: readonly HeldXp[];
}

function PointsSection({ cv, rules, heldXp }: PointsSectionProps): ReactNode {
  const { t } = useTranslation(['insights', 'editor', 'common']);

  function renderRow(source: HeldXp['source'], title: string, rule: string): ReactNode {
    const xp = heldXp.find((item) => item.source === source)?.points ?? 0;
    const points = (
      <Text variant="badge" color={xp > 0 ? 'xp' : 'muted'}>
        {t('common:xp', { xp })}
      </Text>
    );
    return <ListRow key={source} title={title} subtitle={rule} badge={points} />;
  }

  function renderSectionRow({
    section,
    pointsPerAward: xp,
    maxAwardCount,
  }: SectionScore): ReactNode {
    const rule =
      maxAwardCount > 1
        ? t('ranking.perItem', { xp, maxAwardCount })
        : joinDetails([t('common:xp', { xp }), t(`editor:requirements.${section}`)]);
    return renderRow(section, t(`editor:sections.${section}`), rule);
  }

  const streakRule = t('ranking.streakRule', {
    xp: rules.streak,
    dayCount: STREAK_RUN_DAYS,
    maxAwardCount: MAX_STREAK_REWARD_COUNT,
  });
  return (
    <Section title={t('ranking.points')} trailing={<XpBadge xp={cv.xp} />}>
      <ListGroup>
        {scoreCv(cv, rules).sections.map(renderSectionRow)}
        {renderRow('streak', t('ranking.streak'), streakRule)}
        {renderRow('bonus', t('ranking.bonus'), t('ranking.bonusRule'))}
      </ListGroup>
      <Text variant="small" color="muted">
        {t('ranking.note')}
      </Text>
    </Section>
  );
}

export function RankingRulesScreen(): ReactNode {
  const { t } = useTranslation('insights', { keyPrefix: 'ranking' });
  const { data: cv, error: cvError } = useQuery(serverCvQuery);
  const { data: rules, error: rulesError } = useQuery(xpRulesQuery);
  const { data: heldXp, error: heldXpError } = useQuery(heldXpQuery);

  return (
    <Screen title={t('title')} backFallback="/home">
      <ListGroup>
        {PRINCIPLES.map(({ name, icon }) => (
          <ListRow key={name} icon={icon} title={t(`${name}.title`)} subtitle={t(`${name}.text`)} />
        ))}
      </ListGroup>
      {cv && rules && heldXp ? (
        <PointsSection cv={cv} rules={rules} heldXp={heldXp} />
      ) : (
        <LoadingState error={cvError ?? rulesError ?? heldXpError} />
      )}
    </Screen>
  );
}
