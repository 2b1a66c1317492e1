import { type HeldXp, XP_SOURCES, type XpSource } from '@onhand/core/contract/insight';
import { XP_RULE_KEYS } from '@onhand/core/cv/xp';
import type { Candidate } from '../candidates/candidate';

/** The key of an event that a rule awarded starts with that rule: `skills` or `streak:2`. */
function getXpSource(eventKey: string): XpSource {
  const [prefix] = eventKey.split(':');
  return XP_RULE_KEYS.find((ruleKey) => ruleKey === prefix) ?? 'bonus';
}

export function listHeldXp({ xpEvents }: Candidate): HeldXp[] {
  return XP_SOURCES.map((source) => ({
    source,
    points: xpEvents
      .filter(({ key }) => getXpSource(key) === source)
      .reduce((total, { points }) => total + points, 0),
  }));
}
