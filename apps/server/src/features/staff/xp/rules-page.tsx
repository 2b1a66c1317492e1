import {
  MIN_MOTIVATION_LENGTH_FOR_XP,
  MIN_SKILL_COUNT_FOR_XP,
  XP_RULE_KEYS,
  type XpRules,
} from '@onhand/core/cv/xp';
import { STREAK_RUN_DAYS } from '@onhand/core/cv/streak';
import type { VNode } from 'preact';
import type { Recalculation } from '../../xp/recalculate-all';
import { PATHS } from '../paths';
import { LIVE_SWAP_ATTRIBUTES } from '../ui/elements';
import { TextField } from '../ui/forms';
import { defineTexts, useLocale, useTexts } from '../ui/page-context';
import { SectionPage } from '../ui/shell';
import { Timestamp } from '../ui/time';

const TEXTS = defineTexts({
  en: {
    rules: {
      identity: 'First name with a photo',
      activities: 'First activity',
      locations: 'First city',
      contracts: 'Contract types',
      salary: 'Salary',
      skills: `${MIN_SKILL_COUNT_FOR_XP} skills or more`,
      experiences: 'Each experience',
      education: 'Each diploma or course',
      motivation: `Motivation of ${MIN_MOTIVATION_LENGTH_FOR_XP} characters`,
      slots: 'Availability slots',
      streak: `${STREAK_RUN_DAYS} days of use in a row`,
    },
    points: 'Points',
    effect:
      'Saving recalculates every CV, so ranks change. Rewards already earned keep their points.',
    save: 'Save and recalculate',
    running: 'Recalculating',
    finished: 'Every CV follows these rules',
    progress: (processedCount: string, totalCount: string) =>
      `${processedCount} of ${totalCount} CVs`,
  },
  fr: {
    rules: {
      identity: 'Prénom avec photo',
      activities: 'Premier métier',
      locations: 'Première ville',
      contracts: 'Types de contrat',
      salary: 'Salaire',
      skills: `${MIN_SKILL_COUNT_FOR_XP} compétences ou plus`,
      experiences: 'Chaque expérience',
      education: 'Chaque formation',
      motivation: `Motivation de ${MIN_MOTIVATION_LENGTH_FOR_XP} caractères`,
      slots: 'Créneaux de disponibilité',
      streak: `${STREAK_RUN_DAYS} jours d’utilisation d’affilée`,
    },
    points: 'Points',
    effect:
      'L’enregistrement recalcule tous les CV et modifie les classements. Les récompenses déjà obtenues gardent leurs points.',
    save: 'Enregistrer et recalculer',
    running: 'Recalcul en cours',
    finished: 'Tous les CV suivent ce barème',
    progress: (processedCount, totalCount) => `${processedCount} CV sur ${totalCount}`,
  },
});

function Progress({ processed_count, total_count, finished_at }: Recalculation): VNode {
  const texts = useTexts(TEXTS);
  const locale = useLocale();
  // Seekers sign up and leave during a run, so `total_count` is only an estimate.
  const totalCount = finished_at ? processed_count : Math.max(total_count, processed_count);
  return (
    <section id="recalculation" class="card" data-live>
      <h2 id="recalculation-title" aria-live="polite">
        {finished_at ? texts.finished : texts.running}
      </h2>
      <progress aria-labelledby="recalculation-title" value={processed_count} max={totalCount} />
      <p class="row small muted">
        <span class="grow">
          {texts.progress(
            processed_count.toLocaleString(locale),
            totalCount.toLocaleString(locale),
          )}
        </span>
        {finished_at && <Timestamp value={finished_at} />}
      </p>
      {!finished_at && (
        <div hidden hx-get={PATHS.xpRules} hx-trigger="every 1s" {...LIVE_SWAP_ATTRIBUTES} />
      )}
    </section>
  );
}

interface RulesPageProps {
  rules: XpRules;
  recalculation: Recalculation | undefined;
}

export function RulesPage({ rules, recalculation }: RulesPageProps): VNode {
  const texts = useTexts(TEXTS);
  return (
    <SectionPage section="xpRules">
      {recalculation && <Progress {...recalculation} />}
      <form class="card" method="post" action={PATHS.xpRules}>
        <h2>{texts.points}</h2>
        <div class="field-grid wide">
          {XP_RULE_KEYS.map((key) => (
            <TextField
              name={key}
              label={texts.rules[key]}
              defaultValue={rules[key]}
              inputMode="numeric"
            />
          ))}
        </div>
        <p class="small muted">{texts.effect}</p>
        <div class="row">
          <button class="button">{texts.save}</button>
        </div>
      </form>
    </SectionPage>
  );
}
