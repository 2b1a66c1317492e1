import { getSkillKey } from '@onhand/core/catalog/skills';
import { deduplicateBy } from '@onhand/core/collections';

/** Ignores a blank `label`, and one that names a skill already in `labels`. */
export function appendSkill(labels: string[], label: string): string[] {
  return label.trim() === '' ? labels : deduplicateBy([...labels, label.trim()], getSkillKey);
}
