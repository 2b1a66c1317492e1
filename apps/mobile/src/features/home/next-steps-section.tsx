import type { NextStep } from '@onhand/core/contract/stack';
import type { OutboxEntries } from '@onhand/core/outbox/entries';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openSection } from '@/features/own-cv/open-section';
import { nextStepsQuery, ranksQuery } from '@/features/own-cv/queries';
import { useStackNames } from '@/features/own-cv/use-stack-names';
import { ListGroup, ListRow } from '@/ui/list';
import { Section } from '@/ui/section';
import { XpBadge } from '@/ui/xp-badge';

export function NextStepsSection({ entries }: { entries: OutboxEntries }): ReactNode {
  const { t } = useTranslation('home');
  const getStackName = useStackNames();
  const { data: allSteps = [] } = useQuery(nextStepsQuery);
  const mainRank = useQuery(ranksQuery).data?.[0];

  // The server has not scored the unsynced sections.
  const steps = allSteps.filter(({ section }) => !entries[section]);
  if (steps.length === 0) return null;

  function describeEffect({ section, position }: NextStep): string {
    if (!mainRank || position === null || position >= mainRank.position) {
      return t(`steps.${section}.hint`);
    }
    const effectKey = mainRank.is_visible ? 'nextSteps.effect' : 'nextSteps.wouldBeEffect';
    return t(effectKey, { position, stack: getStackName(mainRank) });
  }

  return (
    <Section title={t('nextSteps.title')}>
      <ListGroup>
        {steps.map((step) => (
          <ListRow
            key={step.section}
            title={t(`steps.${step.section}.title`)}
            subtitle={describeEffect(step)}
            badge={<XpBadge isGain xp={step.points} />}
            onPress={() => openSection(step.section)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
