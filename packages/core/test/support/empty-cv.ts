import type { CvContent } from '../../src/cv/content';

export const EMPTY_CV: CvContent = {
  first_name: '',
  phone: null,
  allow_phone: false,
  activity_ids: [],
  city_ids: [],
  contract_types: [],
  salary_amount: null,
  salary_period: null,
  skills: [],
  experiences: [],
  education: [],
  motivation: '',
  slots: [],
};
