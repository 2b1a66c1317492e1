import type { OwnCv } from '@onhand/core/contract/own-cv';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCityCatalog } from '@/features/catalog/use-city-catalog';
import { suspendSaveToasts } from '@/features/own-cv/announce-save';
import { LoadingState } from '@/features/own-cv/loading-state';
import { listMissingRequiredSections } from '@/features/own-cv/required-sections';
import { useOwnCv } from '@/features/own-cv/use-own-cv';
import { Screen } from '@/ui/screen';

import { FirstRankScreen } from './first-rank-screen';
import { StepScreen } from './step-screen';

function GuidedSteps({ cv }: { cv: OwnCv }): ReactNode {
  const [section, setSection] = useState(() => listMissingRequiredSections(cv)[0]);
  if (!section) return <FirstRankScreen cv={cv} />;
  return <StepScreen key={section} cv={cv} section={section} onSectionChange={setSection} />;
}

export function GuidedStartScreen(): ReactNode {
  const { t } = useTranslation('onboarding');
  const { cv, error } = useOwnCv();
  // Loads the cities during the first two steps.
  useCityCatalog();
  // The last screen shows the XP earned, so a toast at each step would only distract.
  useEffect(() => suspendSaveToasts(), []);

  if (cv) return <GuidedSteps cv={cv} />;
  return (
    <Screen title={t('invitation.title')} backFallback="/home">
      <LoadingState error={error} />
    </Screen>
  );
}
