import { createHiddenCandidateCase } from '../hidden-candidate-case';
import type { OtherUserCases } from '../other-user-cases';

export default {
  getPublicCv: createHiddenCandidateCase((id) => `/candidates/${id}`),
} satisfies OtherUserCases;
