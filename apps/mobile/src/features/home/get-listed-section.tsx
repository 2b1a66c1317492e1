import type { OwnCv } from '@onhand/core/contract/own-cv';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openSection } from '@/features/own-cv/open-section';
import { xpRulesQuery } from '@/features/own-cv/queries';
import {
  listMissingRequiredSections,
  type RequiredSection,
} from '@/features/own-cv/required-sections';
import { ListGroup, ListRow } from '@/ui/list';
import { Section } from '@/ui/section';
import { XpBadge } from '@/ui/xp-badge';

/** The sections that the CV still needs before it appears in any stack. */
export function GetListedSection({ cv }: { cv: OwnCv }): ReactNode {
  const { t } = useTranslation('home');
  const { data: rules } = useQuery(xpRulesQuery);
  const missingSections = listMissingRequiredSections(cv);
  if (missingSections.length === 0) return null;

  function renderRow(section: RequiredSection): ReactNode {
    const stepName = section === 'identity' ? 'firstName' : section;
    const xp = rules?.[section];
    return (
      <ListRow
        key={section}
        title={t(`steps.${stepName}.title`)}
        subtitle={t(`steps.${stepName}.hint`)}
        trailing={xp ? <XpBadge isGain xp={xp} /> : undefined}
        onPress={() => openSection(section)}
      />
    );
  }

  return (
    <Section title={t('getListed')}>
      <ListGroup>{missingSections.map(renderRow)}</ListGroup>
    </Section>
  );
}
