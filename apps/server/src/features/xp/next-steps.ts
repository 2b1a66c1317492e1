import type { NextStep } from '@onhand/core/contract/stack';
import type { Services } from '../../lib/services';
import { type Candidate, isLastActiveStale, scoreCandidate } from '../candidates/candidate';
import { loadCandidate } from '../candidates/load-candidates';
import { projectPositions } from '../stack/ranks';
import { loadXpRules } from './rules';

export async function listNextSteps(services: Services, candidateId: string): Promise<NextStep[]> {
  const { db } = services;
  const [candidate, rules] = await Promise.all([loadCandidate(db, candidateId), loadXpRules(db)]);
  const steps = scoreCandidate(candidate, rules)
    .sections.filter((score) => score.awardCount < score.maxAwardCount && score.pointsPerAward > 0)
    .map(({ section, pointsPerAward }) => ({ section, points: pointsPerAward }))
    .sort((first, second) => second.points - first.points);

  const xpValues = steps.map(({ points }) => candidate.xp + points);
  const positionsByXp = await projectMainStackPositions(services, candidate, xpValues);
  return steps.map((step) => ({
    ...step,
    position: positionsByXp.get(candidate.xp + step.points) ?? null,
  }));
}

async function projectMainStackPositions(
  { db, clock }: Services,
  candidate: Candidate,
  xpValues: number[],
): Promise<Map<number, number>> {
  const [activityId] = candidate.content.activity_ids;
  const [cityId] = candidate.content.city_ids;
  if (activityId === undefined || cityId === undefined) return new Map();

  // The save that completes a step also counts as use, which breaks ties.
  const now = clock.now();
  const lastActiveAt = isLastActiveStale(candidate, now) ? now : candidate.lastActiveAt;
  const candidateId = candidate.id;
  return projectPositions(db, { candidateId, activityId, cityId, lastActiveAt, xpValues });
}
