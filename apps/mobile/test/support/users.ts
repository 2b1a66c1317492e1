import type { User } from '@onhand/core/contract/account';
import type { RecruiterProfile } from '@onhand/core/contract/recruiter';

export const seeker: User = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'theo@example.com',
  role: 'seeker',
  locale: 'en',
  notifications_enabled: true,
};

export const recruiter: User = {
  id: '00000000-0000-4000-8000-000000000002',
  email: 'comptoir@example.com',
  role: 'recruiter',
  locale: 'en',
  notifications_enabled: true,
};

export const recruiterProfile: RecruiterProfile = {
  company_name: 'Le Comptoir Vert',
  business_type: 'restaurant',
  contact_name: 'Camille',
  is_verified: false,
};
