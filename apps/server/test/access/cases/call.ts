import { createHiddenCandidateCase } from '../hidden-candidate-case';
import type { OtherUserCases } from '../other-user-cases';

export default {
  revealPhone: createHiddenCandidateCase((id) => `/candidates/${id}/phone`),
} satisfies OtherUserCases;
