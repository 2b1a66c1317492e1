import type { Card } from '@onhand/core/contract/stack';
import { toComparableSalary } from '@onhand/core/cv/salary';
import type { StackEntry } from '../../db/tables/ranking';
import { type Candidate, getPhotoUrl, isCandidateVisible } from '../candidates/candidate';
import { maskContactDetails } from '../candidates/mask-contact-details';
import { hashSkill, toBitMask, toContractMask } from './entry-columns';
import { buildFreeHoursColumns } from './free-hours';

/** Returns one entry per activity and city, or none for a hidden candidate. */
export function buildStackEntries(candidate: Candidate): StackEntry[] {
  const { content } = candidate;
  const { salary_amount, salary_period } = content;
  const [mainActivityId] = content.activity_ids;
  if (!isCandidateVisible(candidate) || mainActivityId === undefined) return [];

  const card: Omit<Card, 'city_id'> = {
    id: candidate.id,
    first_name: maskContactDetails(content.first_name),
    photo_url: getPhotoUrl(candidate.photoId, 'thumbnail'),
    main_activity_id: mainActivityId,
    xp: candidate.xp,
    contract_types: content.contract_types,
    salary_amount,
    salary_period,
    last_active_at: candidate.lastActiveAt.toISOString(),
  };
  const sharedColumns = {
    candidate_id: candidate.id,
    negated_xp: -candidate.xp,
    negated_active_ms: -candidate.lastActiveAt.getTime(),
    contract_mask: toContractMask(content.contract_types),
    weekday_mask: toBitMask(content.slots.map((slot) => slot.weekday)),
    comparable_salary:
      salary_amount && salary_period ? toComparableSalary(salary_amount, salary_period) : 0,
    skill_hashes: content.skills.map(hashSkill),
    ...buildFreeHoursColumns(candidate),
  };

  return content.activity_ids.flatMap((activity_id) =>
    content.city_ids.map((city_id) => ({
      ...sharedColumns,
      activity_id,
      city_id,
      card_json: JSON.stringify({ ...card, city_id } satisfies Card),
    })),
  );
}
