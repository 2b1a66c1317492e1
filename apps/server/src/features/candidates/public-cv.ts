import type { PublicCv } from '@onhand/core/contract/candidates';
import { type Candidate, getPhotoUrl } from './candidate';
import { maskContactDetails } from './mask-contact-details';

/** The part of a public CV that needs neither the viewer nor another query. */
export function toPublicCv(
  candidate: Candidate,
): Omit<PublicCv, 'can_call' | 'verified_shift_count'> {
  const { content } = candidate;
  return {
    activity_ids: content.activity_ids,
    city_ids: content.city_ids,
    contract_types: content.contract_types,
    salary_amount: content.salary_amount,
    salary_period: content.salary_period,
    slots: content.slots,
    id: candidate.id,
    photo_url: getPhotoUrl(candidate.photoId, 'full'),
    xp: candidate.xp,
    is_available: candidate.isAvailable,
    last_active_at: candidate.lastActiveAt.toISOString(),
    first_name: maskContactDetails(content.first_name),
    motivation: maskContactDetails(content.motivation),
    skills: content.skills.map(maskContactDetails),
    experiences: content.experiences.map((experience) => ({
      ...experience,
      title: maskContactDetails(experience.title),
      employer: maskContactDetails(experience.employer),
      description: maskContactDetails(experience.description),
    })),
    education: content.education.map((education) => ({
      ...education,
      title: maskContactDetails(education.title),
      school: maskContactDetails(education.school),
    })),
  };
}
